import type { GroupFields } from '@kelok/core';

import type { PictureSubject } from './pictures/pictureSubjects';
import type { SamplePost } from './samplePosts';
import type { SeededUsername } from './seedRiders';

export interface SampleGroup {
  fields: GroupFields;
  cover?: PictureSubject;
  founder: SeededUsername;
  members: SeededUsername[];
  invitees?: SeededUsername[];
  requesters?: SeededUsername[];
  posts: SamplePost[];
  messages?: [ageHours: number, sender: SeededUsername, body: string][];
}

export const SAMPLE_GROUPS: SampleGroup[] = [
  {
    fields: {
      name: 'Sunday Coffee Crew',
      description: 'Six o’clock at the Dragon Bridge, home before the heat. Nobody is left behind.',
      locationText: 'Son Tra',
      visibility: 'private',
    },
    cover: 'ride_coffee_stop',
    founder: 'an_tren_deo',
    members: ['linh_danang', 'minh_cb500', 'ploy_cnx'],
    requesters: ['jun_rizal', 'aina_kl'],
    posts: [
      {
        author: 'linh_danang',
        ageHours: 21,
        text: 'Found our next stop: salt coffee, shade for ten bikes, and the lagoon behind it.',
        pictures: ['scooter_cub_coast'],
        likeCount: 3,
        comments: [['an_tren_deo', 'Sold. Sunday, then.']],
      },
    ],
  },
  {
    fields: {
      name: 'Da Nang Riders',
      description:
        'Passes, coast roads and breakfast runs around Da Nang and Huế. Any bike is welcome.',
      locationText: 'Da Nang',
      visibility: 'public',
    },
    cover: 'road_hai_van',
    founder: 'an_tren_deo',
    members: ['minh_cb500', 'linh_danang', 'ploy_cnx', 'budi_minang', 'jun_rizal'],
    posts: [
      {
        author: 'minh_cb500',
        ageHours: 5,
        text: 'Gravel on the third hairpin of the north side after last night’s rain. Take it easy. #haivan',
        pictures: ['ride_open_bend'],
        likeCount: 5,
        comments: [['linh_danang', 'Cảm ơn anh, sáng mai em đi.']],
      },
      {
        author: 'jun_rizal',
        ageHours: 60,
        text: 'Visiting from Manila and you lent me a bike, a route and a lunch. Salamat!',
        pictures: ['ride_group', 'road_coast_sunset'],
        likeCount: 4,
      },
      {
        author: 'linh_danang',
        ageHours: 130,
        text: 'Bà Nà in the mist, before the buses.',
        pictures: ['ride_adventure_mist'],
        likeCount: 3,
      },
    ],
    messages: [
      [4, 'minh_cb500', 'Who is in for the pass this weekend?'],
      [3.9, 'an_tren_deo', 'Me. I’ll ride last and carry the tyre kit.'],
      [3.5, 'linh_danang', 'Em đi! Đổ đầy xăng trước khi lên đèo nhé.'],
    ],
  },
  {
    fields: {
      name: 'ก๊วนขึ้นดอยเชียงใหม่',
      description: 'สะเมิงลูป ดอยสุเทพ และแม่ฮ่องสอนปีละครั้ง ขี่สบาย ๆ รอกันทุกแยก',
      locationText: 'เชียงใหม่',
      visibility: 'private',
    },
    cover: 'road_quan_ba',
    founder: 'ploy_cnx',
    members: ['aina_kl'],
    invitees: ['an_tren_deo'],
    posts: [
      {
        author: 'ploy_cnx',
        ageHours: 30,
        text: 'เสาร์นี้สะเมิงลูป ล้อหมุนเจ็ดโมง',
        pictures: [],
        likeCount: 1,
      },
    ],
  },
  {
    fields: {
      name: 'Sunmori Ranah Minang',
      description: 'Kelok 44, Kelok 9 dan Sitinjau Lauik. Semua motor boleh ikut, helm wajib.',
      locationText: 'Bukittinggi',
      visibility: 'public',
    },
    cover: 'road_volcano',
    founder: 'budi_minang',
    members: ['sari_vespa', 'aina_kl', 'minh_cb500', 'jun_rizal'],
    posts: [
      {
        author: 'sari_vespa',
        ageHours: 44,
        text: 'Minggu ini ke Danau Maninjau. Kumpul di Jam Gadang jam enam. #sunmori',
        pictures: ['road_rice_terraces'],
        likeCount: 3,
      },
    ],
  },
  {
    fields: {
      name: 'Marilaque Breakfast Club',
      description: 'Takbong pogi lang. Bulalo sa Tanay tuwing Linggo.',
      locationText: 'Antipolo',
      visibility: 'public',
    },
    founder: 'jun_rizal',
    members: [],
    posts: [],
  },
];
