import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK, type Stack } from '../run/environment';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** An SMTP server. Resolves to its inbox, newest first. */
export async function startInbox({ addresses }: Stack): Promise<Mail[]> {
  const inbox: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        inbox.unshift({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
        done();
      }, done);
    },
  });
  await once(server.listen(addresses.ports.smtp, LOOPBACK), 'listening');
  return inbox;
}
