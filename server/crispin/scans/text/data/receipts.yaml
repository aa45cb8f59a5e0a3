# The wording of British and American grocery receipts.

# Abbreviations that are too short or too ambiguous to expand by rule, and product names that
# decide the food whatever else the row says ("CHEDDAR GOLDFISH"), by their expansion.
abbreviations:
  almond: alm, almd
  apple: apl, appl
  apple sauce: applesce, aplsce
  asparagus: asp, aspar
  avocado: avo, avoc
  baby: bby
  bacon: bac, bcn
  bagel: bgl
  baguette: baton, french stick
  baked: bkd
  banana: bnna
  barbecue: bbq
  beans: bns
  beef: bf
  berry: bry
  biscuit: bisc
  black: blk
  blueberry: blubry, blueb
  bread: brd, bloomer
  breast: br, brst, bst
  broccoli: broc, brocc
  brown: brn, brw
  burger: bgr, burg
  butter: btr, bttr
  cabbage: cabb
  carrot: carr, carrot baton
  cauliflower: caul
  cereal: crl, chex, coco pops, froot loops, frosties, grape nuts, shreddies, special k
  cheddar: ched, chd
  cheese: chee, chs, chse, chz
  chicken: chic, chick, chix, chk, chkn, ckn
  chickpeas: chick peas
  chips: chp
  chocolate: choc, choco
  cinnamon: cinn
  coffee: cof, coff
  cookie: cky, ckie
  cracker: ckr, crck, crkr, cheez it, goldfish, ritz, triscuit, wheat thins, wht thins
  cranberry: cran
  cream: crm
  creamer: crmr
  crisps: cheetos, hula hoops, quavers, wotsits
  corn: crn
  cucumber: cuc, cuke
  dark: dk, drk
  dressing: drs, drsg, drsng
  egg: cage free, white egg
  free range: f r, f range
  frozen: froz, frz, frzn, fz, fzn
  garlic: garl
  grape: grp
  greek: grk
  green: grn
  ground: grd, grnd
  honey: hny
  juice: jc, jce, juic
  lemon: lem, lmn
  lettuce: lett, ltc
  lime: lme
  macaroni: mac
  macaroni cheese: mac and chs, mac n chs, mac chs
  mandarin: cuties, easy peel, halos
  mature: mat
  milk: mlk
  mix: mx
  mozzarella: moz, mozz
  mushroom: mush, mshrm, baby bella
  olive oil: evoo
  onion: onio, onin
  orange: orng
  orange juice: oj
  parmesan: parm
  peanut: pnt, pnut
  peanut butter: pb
  pepper: pep, pepp, ppr
  pineapple: pnapl, pineap
  pizza: piz, pizz, pza
  pork: prk
  potato: pot, tater
  raspberry: rasp
  salad: sld
  salmon: salm
  sandwich: sandw, sdwch, sndwch, s wich
  sauce: sauc, sce
  sausage: saus, ssg
  semi skimmed: s skim, s skimmed, s skm, semi skm
  shredded: shrd, shred
  skimmed: skim, skmd
  sliced: slc, slcd
  smoked: smk, smkd
  spaghetti: spag, angel hair
  sparkling water: seltzer, sprk wtr
  spinach: spin
  steak: stk
  strawberry: straw, strw, strwb
  sweet: swt
  sweets: haribo, mint imperials, skittles, starburst
  tomato: tmto, tom, toma
  tortilla: tort
  turkey: tky, trky, turk
  vanilla: vnla
  water: wtr
  white: wht
  whole: whl
  wholemeal: w meal, wmeal
  yellow: yel, ylw
  yoghurt: ygt, yog, yogh, yogu

# Words that resemble a food and are not a misreading of it.
ordinary_words: basic, batter, better, cutter, liner, loose

# Brands by the catalog ID of their best-known product. They count only if the row names no food.
brands:
  beer: bud light, budweiser, carling, coors, corona, guinness, heineken, peroni, stella
  biscuit: belvita, mcvities
  bread: hovis, kingsmill, natures own, warburtons
  butter: anchor, land o lakes
  cereal: kashi, kelloggs
  cereal-bar: clif, larabar, nature valley, nutri grain
  cheddar: cathedral city, pilgrims choice, tillamook
  cheese: babybel, dairylea, sargento, velveeta
  chocolate: cadbury, galaxy, hershey, kit kat, kitkat, lindt, maltesers, reeses, snickers, twix
  coffee: folgers, kenco, lavazza, maxwell house, nescafe, starbucks
  cordial: ribena, robinsons, vimto
  crisps: fritos, lays, mccoys, ruffles, tyrrells, walkers
  energy-drink: lucozade, monster, rockstar
  fizzy-drink: canada dry, irn bru, mtn dew, schweppes, tango
  frozen-meal: lean cuisine, stouffers
  frozen-pizza: digiorno, freschetta, goodfellas, red baron, totinos
  ice-cream: breyers, cornetto, magnum, talenti
  juice: capri sun, minute maid, ocean spray, tropicana
  margarine: country crock, flora
  mayonnaise: hellmanns
  meat-substitute: beyond meat, gardein, morningstar
  pasta: barilla, ronzoni
  pasta-sauce: classico, dolmio, prego, ragu
  tea: lipton, pg tips, tetley, twinings
  tinned-soup: campbells, progresso
  tinned-tuna: john west, starkist
  tortilla-chips: doritos, tostitos
  water: aquafina, buxton, dasani, evian, highland spring, volvic
  yoghurt: activia, chobani, dannon, danone, fage, muller, oikos, yeo valley, yoplait

# Headings, which apply to the rows below them.
departments:
  food: >-
    baked goods, bakery, beverages, chilled, dairy, deli, drinks, food, food cupboard, fresh food,
    fridge, fruit & veg, grocery, liquor, meat, meat & seafood, meat department, produce,
    refrig/frozen, refrigerated, seafood, snacks
  frozen: freezer, frozen, frozen food
  non_food: >-
    apparel, cleaning supplies, clothing, drugstore, floral, gen merchandise, general merchandise,
    groc nonedible, health & beauty, health & beauty care, health-beauty-cosmetics, home,
    household, non-food, personal care, pets, pharmacy, stationery-office
