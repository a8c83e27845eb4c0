import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

interface ReceivedEmail {
  recipient: string;
  subject: string;
  text: string;
}

/** Accepts mail on loopback, without TLS or a login. Resolves to a function that stops the server. */
export async function startSmtpServer(
  port: number,
  onEmail: (email: ReceivedEmail) => Promise<void>,
): Promise<() => void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, finishMessage) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          onEmail({ recipient: session.envelope.rcptTo[0]?.address ?? '', subject, text }),
        )
        .then(() => finishMessage(), finishMessage);
    },
  });
  await new Promise<void>((resolve) => server.listen(port, '127.0.0.1', resolve));
  return () => server.close();
}
