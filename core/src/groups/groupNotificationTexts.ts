/** The group's name follows each as the detail. */
export const GROUP_NOTIFICATION_TEXTS = {
  group_invite: {
    en: '{actor} invited you to a group',
    id: '{actor} mengundangmu ke grup',
    th: '{actor} เชิญคุณเข้ากลุ่ม',
    vi: '{actor} đã mời bạn vào nhóm',
    fil: 'Inimbitahan ka ni {actor} sa isang grupo',
    ms: '{actor} menjemput anda ke kumpulan',
  },
  group_request: {
    en: '{actor} asked to join your group',
    id: '{actor} ingin bergabung dengan grupmu',
    th: '{actor} ขอเข้าร่วมกลุ่มของคุณ',
    vi: '{actor} xin tham gia nhóm của bạn',
    fil: 'Gustong sumali ni {actor} sa grupo mo',
    ms: '{actor} memohon untuk menyertai kumpulan anda',
  },
  group_approved: {
    en: 'Your request to join was approved',
    id: 'Permintaanmu untuk bergabung disetujui',
    th: 'คำขอเข้าร่วมของคุณได้รับอนุมัติแล้ว',
    vi: 'Yêu cầu tham gia của bạn đã được duyệt',
    fil: 'Inaprubahan ang request mong sumali',
    ms: 'Permohonan anda untuk menyertai telah diluluskan',
  },
  group_promoted: {
    en: 'You are now a group admin',
    id: 'Kamu sekarang admin grup',
    th: 'คุณเป็นผู้ดูแลกลุ่มแล้ว',
    vi: 'Bạn đã trở thành quản trị viên nhóm',
    fil: 'Admin ka na ng grupo',
    ms: 'Anda kini admin kumpulan',
  },
};
