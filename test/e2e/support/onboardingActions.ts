import { formatISO, subYears } from 'date-fns';

import { TEST_PASSWORD } from '../../../dev/seed/testLogins';

export async function fillWelcome(phone, ageYears = 30) {
  await phone.tapButton(/^Date of birth/);
  await phone
    .getField('Date of birth')
    .fill(formatISO(subYears(new Date(), ageYears), { representation: 'date' }));
  await phone.tapButton('Done');
  for (const name of ['Community Guidelines', 'Privacy Policy', 'Terms of Service']) {
    await phone.getByRole('checkbox', name).click();
  }
}

export async function fillCredentials(phone, email) {
  await phone.getField('E-mail').fill(email);
  await phone.getField('Password').fill(TEST_PASSWORD);
}
