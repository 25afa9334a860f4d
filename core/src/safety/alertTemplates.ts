import type { Language } from '../account/language';

export interface AlertTemplates {
  emergencyTag: string;
  unknownLocation: string;
  minuteUnit: string;
  hourUnit: string;
  formatAlert(username: string, location: string, time: string): string;
  formatOverdue(username: string, location: string, time: string): string;
  formatCheckInEnd(username: string): string;
  formatExtension(username: string, time: string): string;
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
    formatOverdue: (username, location, time) =>
      `${username} is overdue on a ride and has not checked in. Expected by: ${time}. Location: ${location}.`,
    formatCheckInEnd: (username) =>
      `${username} is OK but has no data signal. Ignore an overdue alert for this ride.`,
    formatExtension: (username, time) =>
      `${username} is OK but running late, and now expects to arrive by ${time}.`,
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
    formatOverdue: (username, location, time) =>
      `${username} belum tiba dari perjalanannya dan belum check-in. Rencana tiba: ${time}. Lokasi: ${location}.`,
    formatCheckInEnd: (username) =>
      `${username} baik-baik saja, hanya tidak ada sinyal data. Abaikan peringatan terlambat untuk perjalanan ini.`,
    formatExtension: (username, time) =>
      `${username} baik-baik saja tetapi terlambat. Perkiraan tiba sekarang: ${time}.`,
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
    formatOverdue: (username, location, time) =>
      `${username} ขี่รถยังไม่ถึงที่หมายและยังไม่เช็กอิน กำหนดถึง: ${time} ตำแหน่ง: ${location}`,
    formatCheckInEnd: (username) =>
      `${username} ปลอดภัยดีแต่ไม่มีสัญญาณเน็ต ไม่ต้องกังวลหากได้รับแจ้งว่าทริปนี้เลยกำหนด`,
    formatExtension: (username, time) => `${username} ปลอดภัยดีแต่จะถึงช้า คาดว่าจะถึงภายใน ${time}`,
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
    formatOverdue: (username, location, time) =>
      `${username} đã quá giờ mà chưa báo đến nơi. Dự kiến đến: ${time}. Vị trí: ${location}.`,
    formatCheckInEnd: (username) =>
      `${username} vẫn ổn nhưng không có mạng. Hãy bỏ qua cảnh báo quá giờ của chuyến đi này.`,
    formatExtension: (username, time) =>
      `${username} vẫn ổn nhưng sẽ đến muộn, dự kiến trước ${time}.`,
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
    formatOverdue: (username, location, time) =>
      `Lampas na sa oras ang ride ni ${username} at hindi pa siya nagche-check in. Inaasahang dating: ${time}. Lokasyon: ${location}.`,
    formatCheckInEnd: (username) =>
      `Ayos lang si ${username} pero walang data. Huwag pansinin ang overdue alert para sa ride na ito.`,
    formatExtension: (username, time) =>
      `Ayos lang si ${username} pero mahuhuli. Bagong inaasahang dating: ${time}.`,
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
    formatOverdue: (username, location, time) =>
      `${username} lewat tiba dari perjalanannya dan belum memberi khabar. Jangka tiba: ${time}. Lokasi: ${location}.`,
    formatCheckInEnd: (username) =>
      `${username} selamat tetapi tiada isyarat data. Abaikan amaran lewat untuk perjalanan ini.`,
    formatExtension: (username, time) =>
      `${username} selamat tetapi lewat. Kini dijangka tiba sebelum ${time}.`,
    formatPositionAge: (age) => `lokasi terakhir, ${age} sebelumnya`,
    formatResolution: (username) => `${username} selamat dan telah membatalkan amaran kecemasan.`,
  },
};
