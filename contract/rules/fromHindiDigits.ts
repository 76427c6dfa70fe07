export const fromHindiDigits = (text: string) =>
  text.replace(/[०-९]/g, digit => String('०१२३४५६७८९'.indexOf(digit)));
