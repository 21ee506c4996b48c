import nodemailer from 'nodemailer';

// The demo prints its mail instead of sending it.
export const createMailer = ({smtpUrl, mailFrom}) => {
  if (!smtpUrl) {
    return {
      send: async ({to, text}) => console.log(`\nMail to ${to}:\n${text}\n`),
    };
  }
  const transport = nodemailer.createTransport(smtpUrl, {from: mailFrom});
  return {send: (mail) => transport.sendMail(mail)};
};
