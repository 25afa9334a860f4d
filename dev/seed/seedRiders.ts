import type { ProfileFields } from '@kelok/core';
import type { ServerContext } from '@kelok/server/context';
import { subDays } from 'date-fns';

import { createUser, type TestUser } from './factories/users';

const PROFILES = {
  an_tren_deo: {
    language: 'en',
    locationText: 'Da Nang',
    bio: 'Weekend passes, weekday traffic. Always stops for coffee.',
  },
  linh_danang: { language: 'vi', locationText: 'Đà Nẵng', bio: 'Mê đèo, mê biển, mê cà phê muối.' },
  minh_cb500: {
    language: 'vi',
    locationText: 'Huế',
    bio: 'CB500X. Dẫn đoàn cuối tuần, không bỏ ai lại phía sau.',
  },
  ploy_cnx: { language: 'th', locationText: 'เชียงใหม่', bio: 'ขี่ขึ้นดอยทุกเสาร์ แวะทุกร้านกาแฟ' },
  budi_minang: {
    language: 'id',
    locationText: 'Bukittinggi',
    bio: 'Sunmori, sate Padang, pulang sebelum hujan.',
  },
  sari_vespa: { language: 'id', locationText: 'Padang', bio: 'Pelan-pelan asal sampai.' },
  jun_rizal: {
    language: 'fil',
    locationText: 'Antipolo',
    bio: 'Marilaque tuwing Linggo. Bulalo ang finish line.',
  },
  aina_kl: { language: 'ms', locationText: 'Kuala Lumpur', bio: 'Konvoi santai, teh tarik wajib.' },
} satisfies Record<string, Omit<ProfileFields, 'username'>>;

export type SeededRiders = Record<keyof typeof PROFILES, TestUser>;

export async function seedRiders(context: ServerContext): Promise<SeededRiders> {
  const riders: Record<string, TestUser> = {};
  for (const [index, [username, profile]] of Object.entries(PROFILES).entries()) {
    const createdAt = subDays(context.clock.now(), 500 - index * 40);
    riders[username] = await createUser(context, { ...profile, username, createdAt });
  }
  return riders as SeededRiders;
}
