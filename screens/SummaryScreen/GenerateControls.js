import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const STYLE_OPTIONS = [
  { value: 'narrative', label: 'Narrative' },
  { value: 'bullets', label: 'Bullets' },
];

export function GenerateControls({ form }) {
  return (
    <>
      <SegmentedControl
        title="Style"
        options={STYLE_OPTIONS}
        value={form.style}
        onChange={form.setStyle}
      />
      <Section hint="AI on this phone writes a draft. Check it against your cards.">
        <Button
          title="Generate"
          icon="sparkles-outline"
          variant={form.isBlank ? 'primary' : 'secondary'}
          disabled={form.generation.isRunning}
          onPress={form.generateText}
        />
      </Section>
    </>
  );
}
