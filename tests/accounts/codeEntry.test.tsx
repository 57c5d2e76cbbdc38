import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, resumeApp } from '../support';
import { enterCellText, getCodeCell, getCodeCellValues, launchSignedOut, rateLimitRoute } from './support';

const CODE = '047593';

async function openCodeSheet() {
  const app = await launchSignedOut('/sign-in-code?email=shopper@example.com');
  await pressButton('Send code');
  app.server.state.codesByRecipient.set('shopper@example.com', CODE);
  return app;
}

function pressBackspace(cellIndex: number) {
  fireEvent(getCodeCell(cellIndex), 'focus');
  fireEvent(getCodeCell(cellIndex), 'keyPress', { nativeEvent: { key: 'Backspace' } });
}

describe('input', () => {
  it.each([CODE, '047 593', ` ${CODE}\n`, `Your Holdpoint code is ${CODE}. It expires in 10 minutes.`])(
    'submits all six digits when %j is pasted',
    async (pastedText) => {
      const { getPathname } = await openCodeSheet();

      await enterCellText(pastedText);

      expect(getPathname()).toBe('/map');
    },
  );

  it('submits a code typed one cell at a time', async () => {
    const { getPathname } = await openCodeSheet();

    for (const [cellIndex, digit] of [...CODE].entries()) await enterCellText(digit, cellIndex);

    expect(getPathname()).toBe('/map');
  });

  it('submits once when autofill appends every digit to the first cell', async () => {
    const { server } = await openCodeSheet();

    for (const text of ['0', '04', '047', '0475', '04759', CODE]) await enterCellText(text);

    expect(server.requests.filter(({ route }) => route === 'POST /auth/sign-in')).toMatchObject([{ status: 200 }]);
  });

  it('ignores a letter', async () => {
    await openCodeSheet();

    await enterCellText('x');

    expect(getCodeCellValues().join('')).toBe('');
  });

  it('disables Verify while the code is incomplete', async () => {
    await openCodeSheet();

    await enterCellText('047');

    expect(screen.getByRole('button', { name: 'Verify' })).toBeDisabled();
  });

  it('deletes the previous digit on Backspace in an empty cell', async () => {
    await openCodeSheet();
    await enterCellText('047');

    pressBackspace(3);

    expect(getCodeCellValues().join('')).toBe('04');
  });

  it('ignores Backspace after an empty cell', async () => {
    await openCodeSheet();
    await enterCellText('0');

    pressBackspace(4);

    expect(getCodeCellValues().join('')).toBe('0');
  });
});

describe('failure', () => {
  it('clears a wrong code and says why', async () => {
    await openCodeSheet();

    await enterCellText('111111');

    expect(screen.getByRole('alert')).toHaveTextContent('That code is wrong or has expired.');
    expect(getCodeCellValues().join('')).toBe('');
  });

  it('keeps one digit in each cell after a timeout', async () => {
    const { server } = await openCodeSheet();
    server.network = 'timeout';

    await enterCellText(CODE);

    expect(getCodeCellValues()).toEqual([...CODE]);
  });

  it('retries with Verify', async () => {
    const { server, getPathname } = await openCodeSheet();
    server.network = 'timeout';
    await enterCellText(CODE);
    server.network = 'online';

    await pressButton('Verify');

    expect(getPathname()).toBe('/map');
  });
});

describe('resend', () => {
  it('counts down', async () => {
    await openCodeSheet();

    await advanceTime(6_000);

    expect(screen.getByText('Send a new code in 0:24')).toBeVisible();
  });

  it('counts the time spent in another app', async () => {
    await openCodeSheet();

    jest.setSystemTime(Date.now() + 60_000);
    await resumeApp();

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });

  it('sends a new code and restarts the countdown', async () => {
    const { server } = await openCodeSheet();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(server.state.messages).toHaveLength(2);
    expect(screen.getByText('Send a new code in 0:30')).toBeVisible();
  });

  it('counts down the wait of a 429', async () => {
    const { server } = await openCodeSheet();
    await advanceTime(30_000);
    rateLimitRoute(server, 'POST /auth/code', 605);

    await pressButton('Send a new code');

    expect(screen.getByText('Send a new code in 10:05')).toBeVisible();
  });
});
