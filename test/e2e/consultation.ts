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
    preview: page.getByRole('group', {name: 'Prints as'}),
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
    field: name => page.getByRole('textbox', {name, exact: true}),
    chip: name => page.getByRole('radio', {name, exact: true}),
    type: async (field, text) => {
      screen.actions++;
      await (field.fill ? field : screen.field(field)).fill(text);
    },
    enter: async () => {
      screen.actions++;
      await page.keyboard.press('Enter');
    },
    add: async ({name}) => {
      await screen.type(screen.searchBox, name);
      await screen.tap(screen.result(name));
    },
    openTab: name => page.getByRole('tab', {name}).click(),
    expectText: text =>
      expect(page.getByText(text, {exact: true}).filter({visible: true}).first()).toBeVisible(),
  };
  return screen;
};

export const openConsultation = async (openAs, {doctor, visit}, options = {}) =>
  consultationOn(await openAs(doctor, {path: visitPath(visit), ...options}));
