import {expect} from './fixtures';

export const visitPath = ({patientId, id}) => `patients/${patientId}/visits/${id}`;

/** The consultation screen, driven as a doctor does. `actions` counts taps and typed fields. */
export const consultationOn = page => {
  const button = name => page.getByRole('button', {name, exact: true});
  const screen = {
    page,
    button,
    actions: 0,
    draft: page.getByRole('list', {name: 'Draft'}).getByRole('listitem'),
    history: page.getByRole('article'),
    dialog: page.getByRole('dialog'),
    searchBox: page.getByRole('searchbox', {name: 'Search medicines'}),
    result: name =>
      page
        .getByRole('group', {name: 'Matching medicines'})
        .getByRole('button')
        .filter({has: page.getByText(name, {exact: true})}),
    tap: async (target, options = {}) => {
      screen.actions++;
      await (target.click ? target : button(target)).click(options);
    },
    add: async ({name}) => {
      screen.actions++;
      await screen.searchBox.fill(name);
      await screen.tap(screen.result(name));
    },
    openTab: name => page.getByRole('tab', {name}).click(),
    expectText: text =>
      expect(page.getByText(text, {exact: true}).filter({visible: true}).first()).toBeVisible(),
  };
  return screen;
};
