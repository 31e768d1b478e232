import { waitFor } from '@testing-library/react-native';

/** Waits until the reminders of `type` that `phone` has pending are at `expectedTimes`, as UTC `MM-DDTHH:mm`. */
export function waitForPendingTimes(phone, type, expectedTimes) {
  return waitFor(() => {
    const reminders = phone.adapters.pushGateway.listPending().filter(({ data }) => data.type === type);
    expect(reminders.map(({ sendAt }) => sendAt.slice(5, 16)).sort()).toEqual(expectedTimes);
    return reminders;
  });
}

export function waitForShownTitles(phone, expectedTitles) {
  return waitFor(() => {
    const notifications = phone.adapters.pushGateway.listShown();
    expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
    return notifications;
  });
}

export async function setBothClocks(server, phone, instant) {
  await server.setTime(instant);
  phone.adapters.clock.setTime(instant);
}
