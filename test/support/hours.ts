/** Weekly hours with the same sittings, each `[from, to]`, on all seven days. */
export const everyDay = (...sittings) => ({
  weekly: [1, 2, 3, 4, 5, 6, 7].flatMap(weekday =>
    sittings.map(([from, to]) => ({weekday, from, to})),
  ),
  slotMin: 15,
});
