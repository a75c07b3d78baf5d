# Rounded from the middle lines of the WHO and CDC growth charts, boys and girls together. They serve only to catch a
# mistyped weight.

birth: { months: 0, kg: 3.3 }
1-month: { months: 1, kg: 4.3 }
3-months: { months: 3, kg: 6 }
6-months: { months: 6, kg: 7.6 }
1-year: { months: 12, kg: 9.3 }
2-years: { months: 24, kg: 12.3 }
4-years: { months: 48, kg: 16 }
6-years: { months: 72, kg: 20.5 }
8-years: { months: 96, kg: 25.5 }
10-years: { months: 120, kg: 32.5 }
12-years: { months: 144, kg: 41 }
14-years: { months: 168, kg: 50 }
16-years: { months: 192, kg: 57 }
18-years: { months: 216, kg: 62 }
