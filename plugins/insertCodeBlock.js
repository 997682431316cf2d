const { CodeGenerator } = require('expo/config-plugins');

/**
 * Returns the mod's `config` with `code` inserted above the first line that matches `anchor`.
 * Replaces an earlier block with the same `tag`, and throws if no line matches.
 */
function insertCodeBlock(config, { tag, anchor, code }) {
  const { contents } = CodeGenerator.mergeContents({
    src: config.modResults.contents,
    newSrc: code,
    tag,
    anchor,
    offset: 0,
    comment: '//',
  });
  return { ...config, modResults: { ...config.modResults, contents } };
}

module.exports = { insertCodeBlock };
