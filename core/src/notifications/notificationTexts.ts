import type { Language } from '../account/language';
import { EVENT_NOTIFICATION_TEXTS } from '../events/eventNotificationTexts';
import { GROUP_NOTIFICATION_TEXTS } from '../groups/groupNotificationTexts';
import type { NotificationType } from './notificationTypes';

/** Stands for the username of the rider who caused the notification. */
export const ACTOR_PLACEHOLDER = '{actor}';

/** The sentence of each type, for both its push and its row in the list. */
export const NOTIFICATION_TEXTS: Record<NotificationType, Record<Language, string>> = {
  like: {
    en: '{actor} liked your post',
    id: '{actor} menyukai postinganmu',
    th: '{actor} ถูกใจโพสต์ของคุณ',
    vi: '{actor} đã thích bài viết của bạn',
    fil: 'Ni-like ni {actor} ang post mo',
    ms: '{actor} menyukai siaran anda',
  },
  comment: {
    en: '{actor} commented on your post',
    id: '{actor} mengomentari postinganmu',
    th: '{actor} แสดงความคิดเห็นในโพสต์ของคุณ',
    vi: '{actor} đã bình luận về bài viết của bạn',
    fil: 'Nag-comment si {actor} sa post mo',
    ms: '{actor} mengomen siaran anda',
  },
  mention: {
    en: '{actor} mentioned you',
    id: '{actor} menyebut kamu',
    th: '{actor} กล่าวถึงคุณ',
    vi: '{actor} đã nhắc đến bạn',
    fil: 'Binanggit ka ni {actor}',
    ms: '{actor} menyebut anda',
  },
  follow: {
    en: '{actor} started following you',
    id: '{actor} mulai mengikutimu',
    th: '{actor} เริ่มติดตามคุณ',
    vi: '{actor} đã bắt đầu theo dõi bạn',
    fil: 'Fina-follow ka na ni {actor}',
    ms: '{actor} mula mengikuti anda',
  },
  follow_request: {
    en: '{actor} asked to follow you',
    id: '{actor} ingin mengikutimu',
    th: '{actor} ขอติดตามคุณ',
    vi: '{actor} muốn theo dõi bạn',
    fil: 'Gusto kang i-follow ni {actor}',
    ms: '{actor} meminta untuk mengikuti anda',
  },
  follow_accepted: {
    en: '{actor} accepted your follow request',
    id: '{actor} menerima permintaanmu untuk mengikuti',
    th: '{actor} ยอมรับคำขอติดตามของคุณ',
    vi: '{actor} đã chấp nhận yêu cầu theo dõi của bạn',
    fil: 'Tinanggap ni {actor} ang follow request mo',
    ms: '{actor} menerima permintaan ikut anda',
  },
  achievement: {
    en: 'You earned an achievement',
    id: 'Kamu meraih pencapaian baru',
    th: 'คุณได้รับความสำเร็จใหม่',
    vi: 'Bạn vừa đạt một thành tích',
    fil: 'May bago kang achievement',
    ms: 'Anda meraih pencapaian baharu',
  },
  // The text of the message follows as the detail.
  message: {
    en: '{actor}',
    id: '{actor}',
    th: '{actor}',
    vi: '{actor}',
    fil: '{actor}',
    ms: '{actor}',
  },
  photo_message: {
    en: '{actor} sent a photo',
    id: '{actor} mengirim foto',
    th: '{actor} ส่งรูปภาพ',
    vi: '{actor} đã gửi một ảnh',
    fil: 'Nagpadala si {actor} ng litrato',
    ms: '{actor} menghantar foto',
  },
  offer: {
    en: '{actor} made you an offer',
    id: '{actor} mengajukan tawaran',
    th: '{actor} เสนอราคาให้คุณ',
    vi: '{actor} đã gửi đề nghị giá cho bạn',
    fil: 'May offer si {actor} para sa iyo',
    ms: '{actor} membuat tawaran kepada anda',
  },
  offer_accepted: {
    en: '{actor} accepted your offer',
    id: '{actor} menerima tawaranmu',
    th: '{actor} ยอมรับข้อเสนอของคุณ',
    vi: '{actor} đã chấp nhận đề nghị giá của bạn',
    fil: 'Tinanggap ni {actor} ang offer mo',
    ms: '{actor} menerima tawaran anda',
  },
  offer_declined: {
    en: '{actor} declined your offer',
    id: '{actor} menolak tawaranmu',
    th: '{actor} ปฏิเสธข้อเสนอของคุณ',
    vi: '{actor} đã từ chối đề nghị giá của bạn',
    fil: 'Tinanggihan ni {actor} ang offer mo',
    ms: '{actor} menolak tawaran anda',
  },
  offer_released: {
    en: '{actor} ended your reservation',
    id: '{actor} membatalkan pesananmu',
    th: '{actor} ยกเลิกการจองของคุณ',
    vi: '{actor} đã hủy giữ hàng cho bạn',
    fil: 'Inalis ni {actor} ang reserbasyon mo',
    ms: '{actor} melepaskan tempahan anda',
  },
  ...GROUP_NOTIFICATION_TEXTS,
  ...EVENT_NOTIFICATION_TEXTS,
};
