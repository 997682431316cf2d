import { Image } from 'expo-image';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getLogoUri } from '../../models/reports/letterhead';

export function LogoImage({ logoId, style }) {
  const { fileSystem } = useRuntime();
  return (
    <Image
      source={{ uri: getLogoUri(fileSystem, logoId) }}
      accessibilityLabel="Company logo"
      contentFit="contain"
      cachePolicy="memory"
      style={style}
    />
  );
}
