import { EMAIL_CODE_TTL_MINUTES as TTL_MINUTES, type Language } from '@kelok/core';

import type { MailMessage } from '../../adapters/MailSender';
import type { ChallengeRow } from './challengeQueries';

type MailContent = Omit<MailMessage, 'to'>;
type TextKey =
  ChallengeRow['purpose'] | 'codeNote' | 'existsSubject' | 'existsText' | 'noPasswordText';

const TEXTS: Record<Language, Record<TextKey, string>> = {
  en: {
    sign_up: 'Your Kelok sign-up code',
    password_reset: 'Your Kelok password reset code',
    codeNote: `Enter it in the app within ${TTL_MINUTES} minutes. Never share it. If you did not ask for it, ignore this e-mail.`,
    existsSubject: 'You already have a Kelok account',
    existsText:
      'Someone tried to sign up with this address. If it was you, sign in instead, or reset your password in the app.',
    noPasswordText:
      'Your account has no password to reset. In the app, continue with Apple or Google, as you did when you signed up.',
  },
  id: {
    sign_up: 'Kode pendaftaran Kelok kamu',
    password_reset: 'Kode atur ulang kata sandi Kelok kamu',
    codeNote: `Masukkan di aplikasi dalam ${TTL_MINUTES} menit. Jangan bagikan ke siapa pun. Jika kamu tidak memintanya, abaikan email ini.`,
    existsSubject: 'Kamu sudah punya akun Kelok',
    existsText:
      'Seseorang mencoba mendaftar dengan alamat ini. Jika itu kamu, silakan masuk atau atur ulang kata sandi di aplikasi.',
    noPasswordText:
      'Akunmu tidak punya kata sandi untuk diatur ulang. Di aplikasi, lanjutkan dengan Apple atau Google seperti saat mendaftar.',
  },
  th: {
    sign_up: 'รหัสสมัครใช้งาน Kelok ของคุณ',
    password_reset: 'รหัสสำหรับตั้งรหัสผ่าน Kelok ใหม่',
    codeNote: `กรอกรหัสในแอปภายใน ${TTL_MINUTES} นาที อย่าบอกรหัสนี้กับใคร หากคุณไม่ได้ขอรหัส ไม่ต้องสนใจอีเมลนี้`,
    existsSubject: 'คุณมีบัญชี Kelok อยู่แล้ว',
    existsText: 'มีคนพยายามสมัครด้วยอีเมลนี้ หากเป็นคุณ โปรดเข้าสู่ระบบหรือตั้งรหัสผ่านใหม่ในแอป',
    noPasswordText: 'บัญชีของคุณไม่มีรหัสผ่านให้ตั้งใหม่ โปรดเข้าสู่ระบบในแอปด้วย Apple หรือ Google เหมือนตอนที่สมัคร',
  },
  vi: {
    sign_up: 'Mã đăng ký Kelok của bạn',
    password_reset: 'Mã đặt lại mật khẩu Kelok của bạn',
    codeNote: `Nhập mã vào ứng dụng trong vòng ${TTL_MINUTES} phút. Đừng chia sẻ mã với ai. Nếu bạn không yêu cầu, hãy bỏ qua email này.`,
    existsSubject: 'Bạn đã có tài khoản Kelok',
    existsText:
      'Có người vừa thử đăng ký bằng địa chỉ này. Nếu là bạn, hãy đăng nhập hoặc đặt lại mật khẩu trong ứng dụng.',
    noPasswordText:
      'Tài khoản của bạn không có mật khẩu để đặt lại. Trong ứng dụng, hãy tiếp tục với Apple hoặc Google như lúc đăng ký.',
  },
  fil: {
    sign_up: 'Ang Kelok sign-up code mo',
    password_reset: 'Ang code para i-reset ang Kelok password mo',
    codeNote: `Ilagay ito sa app sa loob ng ${TTL_MINUTES} minuto. Huwag itong ibahagi. Kung hindi mo ito hiningi, balewalain ang email na ito.`,
    existsSubject: 'May Kelok account ka na',
    existsText:
      'May sumubok mag-sign up gamit ang address na ito. Kung ikaw iyon, mag-sign in na lang o i-reset ang password mo sa app.',
    noPasswordText:
      'Walang password na ire-reset ang account mo. Sa app, magpatuloy gamit ang Apple o Google, gaya noong nag-sign up ka.',
  },
  ms: {
    sign_up: 'Kod pendaftaran Kelok anda',
    password_reset: 'Kod tetapan semula kata laluan Kelok anda',
    codeNote: `Masukkan dalam aplikasi dalam masa ${TTL_MINUTES} minit. Jangan kongsi kod ini. Jika anda tidak memintanya, abaikan e-mel ini.`,
    existsSubject: 'Anda sudah mempunyai akaun Kelok',
    existsText:
      'Seseorang cuba mendaftar dengan alamat ini. Jika itu anda, sila log masuk atau tetapkan semula kata laluan dalam aplikasi.',
    noPasswordText:
      'Akaun anda tiada kata laluan untuk ditetapkan semula. Dalam aplikasi, teruskan dengan Apple atau Google seperti semasa mendaftar.',
  },
};

export function createCodeMail(
  language: Language,
  purpose: ChallengeRow['purpose'],
  code: string,
): MailContent {
  const texts = TEXTS[language];
  return { subject: texts[purpose], text: `${texts[purpose]}:\n\n${code}\n\n${texts.codeNote}` };
}

export function createAccountExistsMail(language: Language): MailContent {
  return { subject: TEXTS[language].existsSubject, text: TEXTS[language].existsText };
}

export function createNoPasswordMail(language: Language): MailContent {
  return { subject: TEXTS[language].existsSubject, text: TEXTS[language].noPasswordText };
}
