import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

interface CaughtMail {
  recipient: string;
  subject: string;
  text: string;
}

/** A real SMTP server that accepts every message and delivers none. */
export function startMailCatcher(port: number, onMail: (mail: CaughtMail) => void): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, finish) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of envelope.rcptTo) onMail({ recipient: address, subject, text });
          finish();
        }, finish);
    },
  });
  return new Promise((resolve) => server.listen(port, '127.0.0.1', resolve));
}
