import {accountSteps, PASSWORD} from '../server/accounts/accountSteps';
import {expect} from './fixtures';

/** Someone at a window, who finds everything by its role and its words. */
export const userOn = (page, scope = page) => {
  const find = (role, name) => scope.getByRole(role, {name, exact: true});
  const text = words => scope.getByText(words).filter({visible: true}).first();
  return {
    page,
    find,
    text,
    press: async (...names) => {
      for (const name of names) {
        await find('button', name).click();
      }
    },
    fill: async fields => {
      for (const [name, value] of Object.entries(fields)) {
        await find('textbox', name).fill(value);
      }
    },
    choose: name => find('radio', name).click(),
    tick: name => find('checkbox', name).click(),
    openTab: name => find('tab', new RegExp(`^${name}`)).click(),
    sees: words => expect(text(words)).toBeVisible(),
    inDialog: () => userOn(page, page.getByRole('dialog').last()),
  };
};

export const mailedLink = async (server, email) =>
  /^http\S+/m.exec((await server.messagesTo(email))[0].text)[0];

export const acceptInvite = async (user, name) => {
  await user.fill({'Your name': name, 'New password': PASSWORD});
  await user.press('Accept invite');
};

export const enterTextedCode = async (user, server, phone) => {
  await user.sees('Enter the code');
  await user.fill({'Six-digit code': await accountSteps(server).textedCode(phone)});
};

export const attachReport = async (page, buffer, name = 'blood count.pdf') => {
  const chooser = page.waitForEvent('filechooser');
  await userOn(page).press(/^Attach the report/, /^Choose a file/);
  await (await chooser).setFiles({name, mimeType: 'application/pdf', buffer});
};
