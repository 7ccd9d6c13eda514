import {Section, Segments} from '../controls';
import {PHONE_SIZES} from '../PhoneFrame';

const SETTINGS = {
  sizeName: {
    label: 'Width',
    options: Object.entries(PHONE_SIZES).map(([name, {width}]) => [name, String(width)]),
  },
  colorScheme: {
    label: 'Theme',
    options: [
      ['light dark', 'Auto'],
      ['light', 'Light'],
      ['dark', 'Dark'],
    ],
  },
  textScale: {
    label: 'Text size',
    options: [1, 1.3, 1.6].map(scale => [scale, `${Math.round(scale * 100)}%`]),
  },
  languageTag: {
    label: 'Language',
    options: [
      [null, 'Auto'],
      ['en-US', 'English'],
      ['de-AT', 'Deutsch'],
    ],
  },
};

export function DisplaySection({display, onChange}) {
  return (
    <Section title="Display">
      {Object.entries(SETTINGS).map(([key, setting]) => (
        <Segments
          key={key}
          {...setting}
          value={display[key]}
          onChange={value => onChange({[key]: value})}
        />
      ))}
    </Section>
  );
}
