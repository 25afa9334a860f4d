import type { Currency } from '@kelok/core';

import type { TestListing } from './factories/listings';
import type { PictureSubject } from './pictures/pictureSubjects';
import type { SeededUsername } from './seedRiders';

export const SAMPLE_PLACES = {
  'Hải Châu, Đà Nẵng': { lat: 16.05, lng: 108.22, currency: 'VND' },
  'Sơn Trà, Đà Nẵng': { lat: 16.09, lng: 108.24, currency: 'VND' },
  'Thanh Khê, Đà Nẵng': { lat: 16.06, lng: 108.18, currency: 'VND' },
  'Cẩm Lệ, Đà Nẵng': { lat: 16.02, lng: 108.2, currency: 'VND' },
  'Liên Chiểu, Đà Nẵng': { lat: 16.08, lng: 108.14, currency: 'VND' },
  'Hội An': { lat: 15.89, lng: 108.32, currency: 'VND' },
  Huế: { lat: 16.46, lng: 107.59, currency: 'VND' },
  'Đà Lạt': { lat: 11.94, lng: 108.44, currency: 'VND' },
  เชียงใหม่: { lat: 18.8, lng: 98.97, currency: 'THB' },
  Bukittinggi: { lat: -0.31, lng: 100.37, currency: 'IDR' },
  Padang: { lat: -0.93, lng: 100.37, currency: 'IDR' },
  Antipolo: { lat: 14.6, lng: 121.17, currency: 'PHP' },
  'Cheras, Kuala Lumpur': { lat: 3.1, lng: 101.73, currency: 'MYR' },
  'Ubi, Singapore': { lat: 1.33, lng: 103.9, currency: 'SGD' },
} satisfies Record<string, { lat: number; lng: number; currency: Currency }>;

/** The first picture decides the category. */
type SampleListing = [
  title: string,
  priceText: string,
  placeName: keyof typeof SAMPLE_PLACES,
  pictures: [PictureSubject, ...PictureSubject[]],
  description: string,
  overrides?: Partial<TestListing>,
];

// prettier-ignore
export const SAMPLE_LISTINGS: Partial<Record<SeededUsername, SampleListing[]>> = {
  minh_cb500: [
    ['KTM RC 390, 2019', '98.000.000', 'Hải Châu, Đà Nẵng', ['bike_white_orange_sport', 'part_fork_brake_disc', 'part_exhaust'], '18,400 km, one owner, papers in my name. New pads and front disc in November. One scratch on the left fairing. Test rides welcome with your licence.'],
    ['Chain and sprocket kit, 520', '1.150.000', 'Sơn Trà, Đà Nẵng', ['part_chain_sprockets'], 'Nhông sên dĩa 15/41 còn nguyên hộp, mua nhầm cỡ.', { condition: 'new' }],
    ['Honda XR150L, 2020', '58.500.000', 'Cẩm Lệ, Đà Nẵng', ['bike_dirt_road', 'part_tyre'], 'Xe đi tour nhẹ, 21.000 km, lốp gai mới. Giấy tờ đầy đủ, bao sang tên.'],
    ['Thùng sau nhôm 45 lít', '2.900.000', 'Liên Chiểu, Đà Nẵng', ['part_top_box'], 'Kèm đế và hai chìa. Đựng vừa một mũ fullface, không vào nước.'],
    ['Touring boots, size 42', '1.800.000', 'Cẩm Lệ, Đà Nẵng', ['gear_boots'], 'Waterproof. Worn for one rainy season.'],
    ['Honda CB500X, 2021', '142.000.000', 'Huế', ['bike_adventure_rocks', 'bike_adventure_palms'], 'Có khung chống đổ, kính cao và đèn trợ sáng. Bảo dưỡng hãng đều đặn.'],
  ],
  linh_danang: [
    ['Full-face helmet, L', '2.400.000', 'Hải Châu, Đà Nẵng', ['gear_helmet'], 'A gift that doesn’t fit. Never worn, with its box and a spare visor.', { condition: 'new' }],
    ['Vespa Sprint 125', '54.000.000', 'Sơn Trà, Đà Nẵng', ['scooter_vespa_blue'], 'Đời 2020, biển Đà Nẵng, nữ đi giữ kỹ. Đã đi 12.000 km.', { state: 'reserved' }],
    ['Áo da có giáp, cỡ M', '3.200.000', 'Thanh Khê, Đà Nẵng', ['gear_leather_jacket'], 'Da bò thật, đủ giáp vai, khuỷu và lưng. Chưa té lần nào.'],
    ['Honda Super Cub 50, 1982', '19.500.000', 'Hội An', ['scooter_cub_coast'], 'Máy zin, sơn lại năm ngoái. Đạp một phát là nổ.'],
    ['Xe máy điện, 2023', '16.900.000', 'Liên Chiểu, Đà Nẵng', ['scooter_electric'], 'Pin còn bảo hành, đi khoảng 90 km mỗi lần sạc.'],
    ['Café racer 250', '46.000.000', 'Thanh Khê, Đà Nẵng', ['bike_cafe_racer_road'], 'Dựng từ xe zin, số khung số máy khớp giấy tờ.'],
    ['Xe cổ 1968, đã phục chế', '75.000.000', 'Đà Lạt', ['bike_vintage_yellow'], 'Bán giúp chú. Xem xe cuối tuần.'],
  ],
  an_tren_deo: [
    ['Touring jacket, XL', '2.100.000', 'Thanh Khê, Đà Nẵng', ['gear_touring_jacket'], 'Mesh panels and a rain liner. Two trips to Ha Giang, no falls.'],
    ['Slip-on exhaust', '4.500.000', 'Cẩm Lệ, Đà Nẵng', ['part_exhaust'], '51 mm inlet, with its baffle and clamp.'],
    ['Leather gloves, M', '650.000', 'Thanh Khê, Đà Nẵng', ['gear_gloves'], 'Short cuff, with knuckle guards.', { state: 'sold' }],
  ],
  ploy_cnx: [
    ['ขายหมวกกันน็อคเต็มใบ ไซซ์ M', '3,500', 'เชียงใหม่', ['gear_helmet_white'], 'ใส่ไม่กี่ครั้ง ไม่เคยตก นัดดูได้แถวนิมมาน'],
    ['Honda Scoopy ปี 2022', '38,900', 'เชียงใหม่', ['scooter_scoopy_red'], 'วิ่ง 9,000 กม. เล่มพร้อมโอน ภาษีไม่ขาด'],
  ],
  budi_minang: [
    ['Yamaha R25 2020', '47.500.000', 'Bukittinggi', ['bike_red_sport'], 'Pajak hidup, surat lengkap, tangan pertama. Nego tipis di tempat.'],
    ['Ban belakang 140/70-17', '850.000', 'Bukittinggi', ['part_tyre'], 'Belum pernah dipasang.', { condition: 'new' }],
  ],
  sari_vespa: [['Vespa Primavera 150, 2021', '39.000.000', 'Padang', ['scooter_vespa_blue'], 'Servis rutin, kunci lengkap, bodi mulus.']],
  jun_rizal: [['Kawasaki Z400, 2021', '215,000', 'Antipolo', ['bike_naked_dusk'], 'Kumpleto ang OR/CR, alaga sa casa. Pang-Linggo lang ginagamit.']],
  aina_kl: [
    ['Kotak belakang 39 liter', '289.90', 'Cheras, Kuala Lumpur', ['part_top_box'], 'Lengkap dengan tapak. Boleh COD sekitar Cheras.', { condition: 'new' }],
    ['Riding gloves, S', '45', 'Ubi, Singapore', ['gear_gloves'], 'Worn twice. Collect at the MRT on weekdays.'],
  ],
};
