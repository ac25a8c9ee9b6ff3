export interface Mail {
  to: string;
  subject: string;
  text: string;
  messageId?: string;
  /** The sign-in code in the subject, if there is one. */
  code: string | null;
  receivedAt: string;
}
