import {getObjectUrl} from '../../getObjectUrl';
import {showFileDialog} from '../../showFileDialog';
import {Section, Switch} from '../controls';

function OutboxMessage({title, text, attachments = []}) {
  return (
    <div className="message">
      <strong>{title}</strong>
      {text}
      {attachments.map(({name, bytes}) => (
        <a key={name} download={name} href={getObjectUrl(bytes)}>
          {name}
        </a>
      ))}
    </div>
  );
}

function listOutboxMessages({mails, shares, openedUrls}) {
  return [
    ...mails.map(({subject, body, attachments}) => ({
      title: `Mail: ${subject}`,
      text: body,
      attachments,
    })),
    ...shares.map(share => ({...share, title: share.title ? `Shared: ${share.title}` : 'Shared'})),
    ...openedUrls.map(url => ({title: 'Opened', text: url})),
  ];
}

export function OtherAppsSection({device}) {
  const messages = listOutboxMessages(device.getEffects());

  async function openFileInApp() {
    const file = await showFileDialog();
    if (file) {
      device.openFileFromOtherApp({name: file.name, content: file.bytes});
    }
  }

  return (
    <Section title="Other apps">
      <div className="actions">
        <button onClick={openFileInApp}>Open a file with Kufe…</button>
      </div>
      <Switch
        label="Has a mail account"
        isOn={device.getState().hasMailAccount}
        onChange={isOn => device.setState({hasMailAccount: isOn})}
      />
      {messages.map((message, index) => (
        <OutboxMessage key={index} {...message} />
      ))}
      {messages.length === 0 ? (
        <p className="hint">Mails, shared files and opened links appear here.</p>
      ) : null}
    </Section>
  );
}
