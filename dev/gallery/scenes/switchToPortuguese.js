/** A step. A confirmation keeps the language that it opened in, and Portuguese has the longer text. */
export default function switchToPortuguese(page) {
  return page.evaluate(() => window.setLanguage('pt-BR'));
}
