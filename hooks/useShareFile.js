import { useAction } from './useAction';

/** Returns `shareFile(file)`, which opens the share sheet. */
export function useShareFile() {
  const [shareFile] = useAction(({ sharing }, file) => sharing.shareFile(file));
  return shareFile;
}
