// The SVG paths of each drawing, in paint order.
import type { drawingColors } from '@/theme';

export interface DrawingPath {
  data: string;
  fill?: keyof typeof drawingColors;
  stroke?: keyof typeof drawingColors;
}

export const VIEW_BOX = { width: 80, height: 64 };

export const DRAWING_PATHS = {
  loaf: [
    {
      data: 'M9 30C2 27 4 13 18 13H62C76 13 78 27 71 30V49Q71 52 68 52H12Q9 52 9 49Z',
      fill: 'dough',
    },
    { data: 'M15 46H65', stroke: 'crust' },
    { data: 'M28 20l-4 9M42 20l-4 9M56 20l-4 9' },
  ],
  slicedBread: [
    { data: 'M21 28C11 22 17 8 40 8S69 22 59 28V54Q59 56 57 56H23Q21 56 21 54Z', fill: 'crust' },
    { data: 'M28 25C21 21 26 15 40 15S59 21 52 25V49H28Z', fill: 'cream', stroke: 'cream' },
    { data: 'M35 27h.1M45 34h.1M36 41h.1', stroke: 'dough' },
  ],
  bun: [
    { data: 'M9 42C9 25 23 13 40 13S71 25 71 42C71 49 58 51 40 51S9 49 9 42Z', fill: 'crust' },
    {
      data: 'M27 26l3-1.5M39 22l3 .5M50 26l3 1.5M33 34l3-1M45 33l3 1M21 35l2-1.5M57 35l2 1.5',
      stroke: 'cream',
    },
  ],
  pie: [
    { data: 'M5 48C5 28 20 14 40 14S75 28 75 48Z', fill: 'dough' },
    { data: 'M11 39l6 2M17 28l5 4M28 21l3 6M40 19v6M52 21l-3 6M63 28l-5 4M69 39l-6 2' },
    { data: 'M33 39h.1M40 37h.1M47 39h.1', stroke: 'filling' },
  ],
  doughnut: [
    {
      data: 'M14 32a26 26 0 1 0 52 0a26 26 0 1 0-52 0ZM32 32a8 8 0 1 0 16 0a8 8 0 1 0-16 0Z',
      fill: 'crust',
    },
    {
      data: 'M22 32a18 18 0 1 0 36 0a18 18 0 1 0-36 0ZM30 32a10 10 0 1 0 20 0a10 10 0 1 0-20 0Z',
      fill: 'cream',
      stroke: 'cream',
    },
    { data: 'M38 18l3 .5M52 38l-1 2.5M27 37l1.5 2.5', stroke: 'orange' },
    { data: 'M51 24l2 2M39 46h3M29 23l-1.5 2.5', stroke: 'teal' },
  ],
  cake: [
    { data: 'M22 35H58L53 58H27Z', fill: 'orange' },
    { data: 'M33 41l1 11M47 41l-1 11M40 41v11' },
    { data: 'M22 35C13 34 16 21 27 22C28 9 52 9 53 22C64 21 67 34 58 35Z', fill: 'cream' },
    { data: 'M36 9a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z', fill: 'orange' },
  ],
  sausageRoll: [
    { data: 'M17 18H63V47H17C2 47 2 18 17 18Z', fill: 'crust' },
    { data: 'M52 32.5a11 14.5 0 1 0 22 0a11 14.5 0 1 0-22 0Z', fill: 'cream' },
    { data: 'M58 32.5a5 7.5 0 1 0 10 0a5 7.5 0 1 0-10 0Z', fill: 'filling' },
    { data: 'M21 24l-4 10M32 24l-4 10M43 24l-4 10' },
  ],
  bottle: [
    {
      data: 'M35 10H45V16C45 21 53 22 53 30V55Q53 60 48 60H32Q27 60 27 55V30C27 22 35 21 35 16Z',
      fill: 'teal',
    },
    { data: 'M34 4H46V10H34Z', fill: 'orange' },
    { data: 'M27 34H53V49H27Z', fill: 'cream' },
    { data: 'M35 41.5H45' },
  ],
  sack: [
    { data: 'M31 18L25 6Q32 9 35 5Q40 9 45 5Q48 9 55 6L49 18Z', fill: 'cream' },
    { data: 'M31 19C19 27 15 42 18 53L15 59H65L62 53C65 42 61 27 49 19Z', fill: 'cream' },
    { data: 'M30 16H50a2.5 2.5 0 0 1 0 5H30a2.5 2.5 0 0 1 0-5Z', fill: 'orange' },
    { data: 'M40 29V53M34 32l6 5l6-5M34 38l6 5l6-5M34 44l6 5l6-5', stroke: 'filling' },
  ],
  box: [
    { data: 'M15 18L40 28L65 18V47L40 58L15 47Z', fill: 'crust' },
    { data: 'M15 18L40 7L65 18L40 28Z', fill: 'dough' },
    { data: 'M24 14L31 11L56 21.5V33L49 36V24.5Z', fill: 'cream' },
    { data: 'M40 28V58M21 42l8 3.5' },
  ],
  egg: [
    { data: 'M51 8C61 8 69 24 69 35A18 18 0 0 1 33 35C33 24 41 8 51 8Z', fill: 'dough' },
    { data: 'M29 13C39 13 47 29 47 40A18 18 0 0 1 11 40C11 29 19 13 29 13Z', fill: 'cream' },
    { data: 'M18 41Q19 48 25 51', stroke: 'dough' },
  ],
} satisfies Record<string, DrawingPath[]>;
