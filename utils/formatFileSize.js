/** Formats `byteCount` in decimal units, as the phone's file manager does: "840 kB", "12.5 MB". */
export function formatFileSize(byteCount) {
  if (byteCount < 999_500) {
    return `${Math.max(1, Math.round(byteCount / 1e3))} kB`;
  }
  if (byteCount < 999_950_000) {
    return `${(byteCount / 1e6).toFixed(1)} MB`;
  }
  return `${(byteCount / 1e9).toFixed(1)} GB`;
}
