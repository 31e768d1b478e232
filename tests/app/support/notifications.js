import { waitFor } from '@testing-library/react-native';

/** Waits until the reminders of `type` that `device` has pending are at `expectedTimes`, as UTC `MM-DDTHH:mm`. */
export function waitForPendingTimes(device, type, expectedTimes) {
  return waitFor(() => {
    const reminders = device.adapters.pushGateway.listPending().filter(({ data }) => data.type === type);
    expect(reminders.map(({ sendAt }) => sendAt.slice(5, 16)).sort()).toEqual(expectedTimes);
    return reminders;
  });
}

export function waitForShownTitles(device, expectedTitles) {
  return waitFor(() => {
    const notifications = device.adapters.pushGateway.listShown();
    expect(notifications.map(({ title }) => title)).toEqual(expectedTitles);
    return notifications;
  });
}

export async function setBothClocks(server, device, instant) {
  await server.setTime(instant);
  device.adapters.clock.setTime(instant);
}
