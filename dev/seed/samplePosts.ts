import type { PictureSubject } from './pictures/pictureSubjects';
import type { SeededUsername } from './seedRiders';

export interface SamplePost {
  author: SeededUsername;
  ageHours: number;
  text: string;
  pictures: PictureSubject[];
  /** Attaches the author's newest ride. */
  hasRide?: boolean;
  likeCount: number;
  comments?: [author: SeededUsername, text: string][];
}

export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'linh_danang',
    ageHours: 2,
    text: 'Clouds lifted right at the top. Thanks for leading, @minh_cb500 #haivan',
    pictures: ['ride_cornering', 'road_hai_van', 'ride_coffee_stop'],
    hasRide: true,
    likeCount: 6,
    comments: [
      ['minh_cb500', 'Tuần sau đi tiếp nhé. @an_tren_deo chốt đoàn!'],
      ['an_tren_deo', 'Count me in. Coffee at the old gate is on me.'],
      ['ploy_cnx', 'สวยมาก ปีนี้ต้องไปให้ได้ #haivan'],
    ],
  },
  {
    author: 'minh_cb500',
    ageHours: 7,
    text: 'Anh em lưu ý: có vệt dầu ở khúc cua thứ ba phía Lăng Cô, trời mưa rất trơn. #haivan #phượt',
    pictures: [],
    likeCount: 3,
    comments: [['linh_danang', 'Cảm ơn anh, em báo cả nhóm rồi.']],
  },
  {
    author: 'ploy_cnx',
    ageHours: 22,
    text: 'วนสะเมิงเช้านี้ หมอกลงจัด อากาศ 16 องศา กาแฟแก้วแรกอร่อยที่สุด #ขี่รถเที่ยว #touring',
    pictures: ['road_thailand_1263_view', 'ride_adventure_mist'],
    hasRide: true,
    likeCount: 5,
    comments: [['aina_kl', 'Adding this to our Chiang Mai trip!']],
  },
  {
    author: 'an_tren_deo',
    ageHours: 47,
    text: 'Took the long way home along the lagoon with @linh_danang. Worth every extra kilometre. #touring',
    pictures: ['road_coast_sunset'],
    likeCount: 4,
    comments: [['budi_minang', 'That light! Mantap.']],
  },
  {
    author: 'budi_minang',
    ageHours: 95,
    text: 'Empat puluh empat kelok, satu pun tidak terlewat. Salut buat @sari_vespa dan Vespanya. #kelok44 #sunmori',
    pictures: ['ride_open_bend', 'road_volcano'],
    hasRide: true,
    likeCount: 7,
    comments: [['sari_vespa', 'Pelan-pelan asal sampai, Da.']],
  },
  {
    author: 'sari_vespa',
    ageHours: 94,
    text: 'Si Biru sampai juga di Puncak Lawang. #kelok44 #vespa',
    pictures: ['scooter_vespa_blue'],
    likeCount: 4,
  },
  {
    author: 'an_tren_deo',
    ageHours: 120,
    text: 'New chain, fresh oil, nowhere to be until Monday. #garage',
    pictures: ['bike_naked_dusk'],
    likeCount: 2,
  },
  {
    author: 'jun_rizal',
    ageHours: 140,
    text: 'Alas-singko ang alis, alas-otso ang bulalo. Ingat sa graba malapit sa Tanay. #marilaque #touring',
    pictures: ['ride_group'],
    hasRide: true,
    likeCount: 3,
  },
  {
    author: 'aina_kl',
    ageHours: 165,
    text: 'Bukit Fraser pagi tadi. Jalan lengang, teh tarik panas. #konvoi #sunmori',
    pictures: ['ride_mountain_view'],
    hasRide: true,
    likeCount: 2,
  },
  {
    author: 'an_tren_deo',
    ageHours: 310,
    text: 'Rice fields all the way to Hoi An. #touring #phượt',
    pictures: ['road_rice_terraces'],
    likeCount: 3,
  },
];
