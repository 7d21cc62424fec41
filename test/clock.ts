/** Every test starts on this Saturday at 09:41, in the process's time zone. */
export const TODAY = '2027-01-09';
export const YESTERDAY = '2027-01-08';

export function setClock(date: string, time = '09:41') {
  jest.setSystemTime(new Date(`${date}T${time}`));
}
