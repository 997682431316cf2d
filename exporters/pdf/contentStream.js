// Reads the operators of a PDF content stream that position an image: `q` and `Q` save and restore
// the transformation matrix, `cm` multiplies it, and `Do` draws an XObject with it.

/** A matrix is `[a, b, c, d, e, f]`, which maps (x, y) to (ax + cy + e, bx + dy + f). */
export const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];

// The start of a literal string, a name, a comment, the data of an inline image, or an operator.
// The first four are matched because they can contain the letters of an operator.
const TOKEN_PATTERN = /\(|\/[^\s/<>[\]()%]*|%.*|\bID\s[^]*?\sEI\b|\b(?:q|Q|cm|Do)\b/g;
const STRING_DELIMITER_PATTERN = /\\[^]|[()]/g;

/** Returns `{ name, matrix }` for each XObject that the stream `content` draws. */
export function listXObjectDraws(content, initialMatrix = IDENTITY_MATRIX) {
  const draws = [];
  const savedMatrices = [];
  let matrix = initialMatrix;
  let previousToken = { text: '', endIndex: 0 };
  let token;
  while ((token = findToken(TOKEN_PATTERN, content, previousToken.endIndex))) {
    if (token.text === '(') {
      token.endIndex = findStringEnd(content, token.endIndex);
    } else if (token.text === 'q') {
      savedMatrices.push(matrix);
    } else if (token.text === 'Q') {
      matrix = savedMatrices.pop();
    } else if (token.text === 'cm') {
      const operands = content.slice(previousToken.endIndex, token.startIndex).trim().split(/\s+/);
      matrix = multiplyMatrices(operands.slice(-6).map(Number), matrix);
    } else if (token.text === 'Do') {
      draws.push({ name: previousToken.text.slice(1), matrix });
    }
    previousToken = token;
  }
  return draws;
}

/** Returns the matrix that applies `first`, then `second`. */
export function multiplyMatrices(first, second) {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

function findToken(pattern, content, startIndex) {
  pattern.lastIndex = startIndex;
  const match = pattern.exec(content);
  return match && { text: match[0], startIndex: match.index, endIndex: pattern.lastIndex };
}

// A literal string can hold escaped parentheses, and unescaped ones in pairs.
function findStringEnd(content, startIndex) {
  let index = startIndex;
  let depth = 1;
  while (depth > 0) {
    const token = findToken(STRING_DELIMITER_PATTERN, content, index);
    if (!token) {
      throw new Error(`Unterminated string in a content stream: startIndex=${startIndex}`);
    }
    if (token.text === '(') {
      depth++;
    } else if (token.text === ')') {
      depth--;
    }
    index = token.endIndex;
  }
  return index;
}
