import {Section, Select, Switch} from '../controls';

const SERVER_MODE_OPTIONS = [
  ['ok', 'Works'],
  ['error', 'Answers 500'],
  ['timeout', 'Never answers'],
  ['truncated', 'Truncates the body'],
  ['loginPage', 'Wi-Fi login page'],
];

export function NetworkSection({device}) {
  const {isConnected, serverMode} = device.getState();

  return (
    <Section title="Network">
      <Switch label="Connected" isOn={isConnected} onChange={device.setConnected} />
      <Select
        label="Server"
        value={serverMode}
        options={SERVER_MODE_OPTIONS}
        onChange={mode => device.setState({serverMode: mode})}
      />
    </Section>
  );
}
