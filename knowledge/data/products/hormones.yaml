# Birth control, menopause and other hormone combinations. Pills with the same hormones share an entry.

Sprintec:
  brands: [Ortho-Cyclen, Mono-Linyah, MonoNessa, Estarylla, Mili, Previfem, VyLibra, Nymyo, Femynor]
  ingredients: [norgestimate, ethinyl estradiol]
  use: preventing pregnancy
Tri-Sprintec:
  brands: [Ortho Tri-Cyclen, TriNessa, Tri-Estarylla, Tri-Linyah, Tri-Mili, Tri-Previfem, Tri-VyLibra, Tri-Nymyo]
  ingredients: [norgestimate, ethinyl estradiol]
  use: preventing pregnancy
Tri-Lo-Sprintec:
  brands: [Ortho Tri-Cyclen Lo, Tri-Lo-Marzia, Tri-Lo-Estarylla, Tri-Lo-Mili]
  ingredients: [norgestimate, ethinyl estradiol]
  use: preventing pregnancy
Junel:
  brands: [Loestrin, Microgestin, Larin, Aurovela, Hailey, Gildess]
  ingredients: [norethindrone, ethinyl estradiol]
  use: preventing pregnancy
Junel Fe:
  brands: [Junel Fe 24, Loestrin Fe, Loestrin 24 Fe, Microgestin Fe, Blisovi, Blisovi Fe, Blisovi 24 Fe, Larin Fe, Larin 24 Fe, Aurovela Fe, Aurovela 24 Fe, Hailey Fe, Hailey 24 Fe, Tarina Fe, Tarina 24 Fe]
  ingredients: [norethindrone, ethinyl estradiol]
  use: preventing pregnancy
Lo Loestrin Fe:
  brands: [Lo Loestrin]
  ingredients: [norethindrone, ethinyl estradiol]
  use: preventing pregnancy
Minastrin 24 Fe:
  brands: [Minastrin, Mibelas 24 Fe, Charlotte 24 Fe, Finzala, Generess Fe, Kaitlib Fe, Layolis Fe, Wymzya Fe]
  ingredients: [norethindrone, ethinyl estradiol]
  form: chewable
  use: preventing pregnancy
Taytulla:
  brands: [Gemmily, Merzee]
  ingredients: [norethindrone, ethinyl estradiol]
  form: capsule
  use: preventing pregnancy
Nortrel:
  brands: [Necon, Ortho-Novum, Alyacen, Dasetta, Cyclafem, Nylia, Pirmella, Balziva, Vyfemla, Briellyn, Philith, Ovcon, Aranelle, Leena, Tri-Legest Fe, Tilia Fe, Estrostep Fe]
  ingredients: [norethindrone, ethinyl estradiol]
  use: preventing pregnancy
Yaz:
  brands: [Nikki, Loryna, Gianvi, Vestura, Jasmiel, Lo-Zumandimine]
  ingredients: [drospirenone, ethinyl estradiol]
  amounts: { drospirenone: 3 mg, ethinyl estradiol: 20 mcg }
  use: preventing pregnancy
Yasmin:
  brands: [Ocella, Syeda, Zarah, Zumandimine]
  ingredients: [drospirenone, ethinyl estradiol]
  amounts: { drospirenone: 3 mg, ethinyl estradiol: 30 mcg }
  use: preventing pregnancy
Beyaz:
  brands: [Safyral, Tydemy]
  ingredients: [drospirenone, ethinyl estradiol, levomefolate]
  use: preventing pregnancy
Nextstellis:
  ingredients: [drospirenone, estetrol]
  use: preventing pregnancy
Aviane:
  brands: [Alesse, Lutera, Lessina, Sronyx, Vienva, Falmina, Larissia, Orsythia, Aubra, Afirmelle, Tyblume, Balcoltra]
  ingredients: [levonorgestrel, ethinyl estradiol]
  use: preventing pregnancy
Levora:
  brands: [Portia, Altavera, Kurvelo, Marlissa, Chateal, Ayuna, Nordette, Trivora, Enpresse, Levonest]
  ingredients: [levonorgestrel, ethinyl estradiol]
  use: preventing pregnancy
Seasonique:
  brands: [Seasonale, LoSeasonique, Jolessa, Camrese, Camrese Lo, Amethia, Ashlyna, Daysee, Simpesse, Introvale, Setlakin, Jaimiess, Quartette, Rivelsa, Amethyst, Dolishale]
  ingredients: [levonorgestrel, ethinyl estradiol]
  use: preventing pregnancy
Apri:
  brands: [Desogen, Enskyce, Isibloom, Reclipsen, Juleber, Cyred, Emoquette, Ortho-Cept, Velivet]
  ingredients: [desogestrel, ethinyl estradiol]
  use: preventing pregnancy
Kariva:
  brands: [Mircette, Azurette, Viorele, Pimtrea, Volnea, Simliya]
  ingredients: [desogestrel, ethinyl estradiol]
  use: preventing pregnancy
Cryselle:
  brands: [Low-Ogestrel, Lo/Ovral, Elinest, Turqoz]
  ingredients: [norgestrel, ethinyl estradiol]
  use: preventing pregnancy
Kelnor:
  brands: [Zovia]
  ingredients: [ethynodiol, ethinyl estradiol]
  use: preventing pregnancy
Natazia:
  ingredients: [estradiol, dienogest]
  use: preventing pregnancy
NuvaRing:
  brands: [EluRyng, Haloette, EnilloRing]
  ingredients: [etonogestrel, ethinyl estradiol]
  route: vaginal
  form: insert
  use: preventing pregnancy
Annovera:
  ingredients: [segesterone, ethinyl estradiol]
  route: vaginal
  form: insert
  use: preventing pregnancy
Xulane:
  brands: [Zafemy, Ortho Evra]
  ingredients: [norelgestromin, ethinyl estradiol]
  route: transdermal
  form: patch
  weekly: true
  use: preventing pregnancy
Twirla:
  ingredients: [levonorgestrel, ethinyl estradiol]
  route: transdermal
  form: patch
  weekly: true
  use: preventing pregnancy

Prempro:
  brands: [Premphase]
  ingredients: [conjugated estrogens, medroxyprogesterone]
  use: symptoms of menopause
Duavee:
  ingredients: [conjugated estrogens, bazedoxifene]
  use: symptoms of menopause
Activella:
  brands: [Mimvey, Amabelz]
  ingredients: [estradiol, norethindrone]
  use: symptoms of menopause
Femhrt:
  brands: [Jinteli, Fyavolv]
  ingredients: [norethindrone, ethinyl estradiol]
  use: symptoms of menopause
Angeliq:
  ingredients: [drospirenone, estradiol]
  use: symptoms of menopause
Bijuva:
  ingredients: [estradiol, progesterone]
  form: capsule
  food: with_food
  timeOfDay: evening
  use: symptoms of menopause
CombiPatch:
  ingredients: [estradiol, norethindrone]
  route: transdermal
  form: patch
  use: symptoms of menopause
Climara Pro:
  ingredients: [estradiol, levonorgestrel]
  route: transdermal
  form: patch
  weekly: true
  use: symptoms of menopause
Estratest:
  brands: [Covaryx, EEMT]
  ingredients: [esterified estrogens, methyltestosterone]
  use: symptoms of menopause
Estratest HS:
  brands: [Covaryx HS, EEMT HS]
  ingredients: [esterified estrogens, methyltestosterone]
  amounts: { esterified estrogens: 0.625 mg, methyltestosterone: 1.25 mg }
  use: symptoms of menopause

Myfembree:
  ingredients: [relugolix, estradiol, norethindrone]
  use: heavy periods from fibroids, and endometriosis pain
Oriahnn:
  ingredients: [elagolix, estradiol, norethindrone]
  form: capsule
  allergens: [tartrazine]
  use: heavy periods from fibroids
Fosamax Plus D:
  ingredients: [alendronate, cholecalciferol]
  amounts: { alendronate: 70 mg }
  weekly: true
  food: empty_stomach
  timeOfDay: morning
  use: osteoporosis
