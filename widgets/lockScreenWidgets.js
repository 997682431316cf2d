import { AccessoryWidgetBackground, HStack, Image, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';
// A default import needs a Babel helper, which the widget build script does not bundle.
import { widgetActions } from './widgetActions.json';

// Babel serializes a 'widget' function for the iOS widget extension. It can reference only its
// parameters and the exports of @expo/ui.
function LockScreenWidget({ label, description, symbolName, url }, environment) {
  'widget';
  const modifiers = [
    widgetURL(url),
    accessibilityLabel(description),
    containerBackground('clear', 'widget'),
  ];

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={modifiers}>
        <AccessoryWidgetBackground />
        <Image systemName={symbolName} size={24} />
      </ZStack>
    );
  }
  return (
    <HStack spacing={8} modifiers={modifiers}>
      <Image systemName={symbolName} size={28} />
      <VStack alignment="leading">
        <Text modifiers={[font({ textStyle: 'headline' })]}>{label}</Text>
        <Text modifiers={[font({ textStyle: 'caption' })]}>Field Notes</Text>
      </VStack>
    </HStack>
  );
}

for (const { widgetName, label, description, symbolName, url } of widgetActions) {
  createWidget(widgetName, LockScreenWidget, { label, description, symbolName, url });
}
