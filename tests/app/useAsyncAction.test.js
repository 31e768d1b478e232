import { act, renderHook } from '@testing-library/react-native';
import useAsyncAction from '../../src/hooks/useAsyncAction';
import AppError from '../../src/utils/AppError';

const mockShowToast = jest.fn();
jest.mock('../../src/hooks/useAdapters', () => () => ({}));
jest.mock('../../src/hooks/useFeedback', () => () => ({ showToast: mockShowToast }));
jest.mock('../../src/hooks/useFormatters', () => () => ({ formatError: (error) => error.code }));

beforeEach(() => {
  mockShowToast.mockClear();
});

async function runFailingAction(errorCode) {
  const { result } = renderHook(() => useAsyncAction(() => Promise.reject(new AppError(errorCode, 'Request failed'))));
  const [runAction] = result.current;
  await act(runAction);
}

test('a failed action shows its error as a toast', async () => {
  await runFailingAction('forbidden');

  expect(mockShowToast).toHaveBeenCalledWith('forbidden', 'error');
});

test('an action that fails on an expired session shows no toast', async () => {
  await runFailingAction('unauthorized');

  expect(mockShowToast).not.toHaveBeenCalled();
});
