/** `getSettings` returns `{ smtpUrl, mailFrom }`. It is called per message, never at import. */
export function createSmtpMailer(getSettings) {
  return {
    async sendMail(message) {
      const { smtpUrl, mailFrom } = getSettings();
      const { createTransport } = await import('nodemailer');
      await createTransport(smtpUrl).sendMail({ from: mailFrom, ...message });
    },
  };
}
