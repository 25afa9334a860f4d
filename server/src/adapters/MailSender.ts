export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface MailSender {
  sendMail(message: MailMessage): Promise<void>;
}
