import {Section, Select} from '../controls';

const PERMISSION_LABELS = {
  location: 'Location',
  backgroundLocation: 'Background',
  camera: 'Camera',
  notifications: 'Notifications',
};

// Each value is the current status, then the user's answer to the system's prompt.
const OPTIONS = [
  ['denied,granted', 'Ask, then allow'],
  ['denied,denied', 'Ask, then deny'],
  ['granted,granted', 'Granted'],
  ['blocked,blocked', 'Blocked'],
];

export function PermissionsSection({device}) {
  const {permissions, promptAnswers} = device.getState();

  function getOptionValue(name) {
    const status = permissions[name];
    return `${status},${status === 'denied' ? promptAnswers[name] : status}`;
  }

  // A user changes a permission in the system settings, so the app leaves the foreground for it.
  function changePermission(name, optionValue) {
    const [status, answer] = optionValue.split(',');
    const {isForeground} = device.getState();
    device.setForeground(false);
    device.setState({permissions: {[name]: status}, promptAnswers: {[name]: answer}});
    device.setForeground(isForeground);
  }

  return (
    <Section title="Permissions">
      {Object.entries(PERMISSION_LABELS).map(([name, label]) => (
        <Select
          key={name}
          label={label}
          value={getOptionValue(name)}
          options={OPTIONS}
          onChange={optionValue => changePermission(name, optionValue)}
        />
      ))}
    </Section>
  );
}
