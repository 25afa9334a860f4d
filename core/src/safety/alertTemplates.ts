import type { Language } from '../account/language';

export interface AlertTemplates {
  emergencyTag: string;
  unknownLocation: string;
  minuteUnit: string;
  hourUnit: string;
  formatAlert(username: string, location: string, time: string): string;
  formatPositionAge(age: string): string;
  formatResolution(username: string): string;
}

export const ALERT_TEMPLATES: Record<Language, AlertTemplates> = {
  en: {
    emergencyTag: 'Emergency',
    unknownLocation: 'unknown',
    minuteUnit: 'min',
    hourUnit: 'h',
    formatAlert: (username, location, time) =>
      `${username} may need help. Location: ${location}. Time: ${time}.`,
    formatPositionAge: (age) => `last known, ${age} old`,
    formatResolution: (username) => `${username} is OK and has cancelled the emergency alert.`,
  },
  id: {
    emergencyTag: 'Darurat',
    unknownLocation: 'tidak diketahui',
    minuteUnit: 'menit',
    hourUnit: 'jam',
    formatAlert: (username, location, time) =>
      `${username} mungkin butuh bantuan. Lokasi: ${location}. Waktu: ${time}.`,
    formatPositionAge: (age) => `posisi terakhir, ${age} sebelumnya`,
    formatResolution: (username) =>
      `${username} baik-baik saja dan sudah membatalkan peringatan darurat.`,
  },
  th: {
    emergencyTag: 'ฉุกเฉิน',
    unknownLocation: 'ไม่ทราบ',
    minuteUnit: 'นาที',
    hourUnit: 'ชั่วโมง',
    formatAlert: (username, location, time) =>
      `${username} อาจต้องการความช่วยเหลือ ตำแหน่ง: ${location} เวลา: ${time}`,
    formatPositionAge: (age) => `ตำแหน่งล่าสุดเมื่อ ${age}ก่อน`,
    formatResolution: (username) => `${username} ปลอดภัยดีและยกเลิกการแจ้งเหตุฉุกเฉินแล้ว`,
  },
  vi: {
    emergencyTag: 'Khẩn cấp',
    unknownLocation: 'không rõ',
    minuteUnit: 'phút',
    hourUnit: 'giờ',
    formatAlert: (username, location, time) =>
      `${username} có thể đang cần giúp đỡ. Vị trí: ${location}. Thời gian: ${time}.`,
    formatPositionAge: (age) => `vị trí cuối, ${age} trước`,
    formatResolution: (username) => `${username} vẫn ổn và đã hủy cảnh báo khẩn cấp.`,
  },
  fil: {
    emergencyTag: 'Emergency',
    unknownLocation: 'hindi alam',
    minuteUnit: 'minuto',
    hourUnit: 'oras',
    formatAlert: (username, location, time) =>
      `Maaaring kailangan ni ${username} ng tulong. Lokasyon: ${location}. Oras: ${time}.`,
    formatPositionAge: (age) => `huling lokasyon, ${age} ang nakalipas`,
    formatResolution: (username) => `Ayos na si ${username} at kinansela na ang emergency alert.`,
  },
  ms: {
    emergencyTag: 'Kecemasan',
    unknownLocation: 'tidak diketahui',
    minuteUnit: 'minit',
    hourUnit: 'jam',
    formatAlert: (username, location, time) =>
      `${username} mungkin perlukan bantuan. Lokasi: ${location}. Masa: ${time}.`,
    formatPositionAge: (age) => `lokasi terakhir, ${age} sebelumnya`,
    formatResolution: (username) => `${username} selamat dan telah membatalkan amaran kecemasan.`,
  },
};
