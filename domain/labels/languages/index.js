// A printer language has these members. Commands and replies are binary strings: one character per byte.
//   getMedia(printer)                        `{width, height, margin}` in dots, with the `qrModuleSizes` to try.
//                                            A roll has a null height and one `qrModuleSize`.
//   getFonts(printer)                        The fonts of each text style, largest first.
//   getCompactFonts(printer)                 For die-cut labels: the smaller fonts that make room for a long name.
//   removeCommands(text)                     Optional. Removes command syntax that the language cannot escape.
//   emphasizeText(text)                      Optional. Marks the expiry where all fonts are alike.
//   encodeLabel(layout, printer)             The commands that print `layout` once.
//   getStatusQuery(printer)                  Optional. The command that asks for the status.
//   parseStatus(reply, printer)              With `getStatusQuery`. Returns null until `reply` is complete.
import { escpos } from './escpos.js';
import { text } from './text.js';
import { tspl } from './tspl.js';
import { zpl } from './zpl.js';

export const LANGUAGES = { zpl, escpos, tspl, text };
