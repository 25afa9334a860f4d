/** `sendSms` settles within this time. */
export const SMS_TIMEOUT_MS = 8000;

export interface Sms {
  /** An E.164 number. */
  to: string;
  text: string;
  /** Where the gateway reports the text's progress, with a `status` parameter appended. */
  reportUrl: string;
}

export interface SmsSender {
  /**
   * `queued` means that the gateway holds the text until its link to the carrier returns, so the
   * text must not be submitted again. Rejects when the gateway refuses or does not answer.
   */
  sendSms(sms: Sms): Promise<'sent' | 'queued'>;
}
