import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';

const STYLE_OPTIONS = [
  { value: 'narrative', label: 'Narrative' },
  { value: 'bullets', label: 'Bullets' },
];

export function GenerateControls({ form }) {
  return (
    <Section hint="Written by AI on this phone. Check it against your cards.">
      <SegmentedControl
        title="Style"
        options={STYLE_OPTIONS}
        value={form.style}
        onChange={form.setStyle}
      />
      <Button
        title="Generate"
        icon="sparkles-outline"
        variant={form.isBlank ? 'primary' : 'secondary'}
        disabled={form.generation.isRunning}
        onPress={form.generateText}
      />
    </Section>
  );
}
