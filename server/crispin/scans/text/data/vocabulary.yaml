# Words of packs and receipts that the food catalog does not have.

# Catalog names that in print usually mean something else, or that label a fridge's drawers.
ignored_names: >-
  alcohol, bass, bitters, chuck, cos, date, dal, essence, extract, flavouring, fuji, gala, game,
  grains, gum, ice, mace, match, pop, port, ranch, roe, rose, rub, sage, savoy, scotch, sole,
  sponge, tape, tongue

# Names that count only if the text names no other food.
generic_names: >-
  dessert, drink, fruit, greens, herbs, loaf, meat, salt, seed, snack, spice, veg,
  vegetable, veggies, water

# Staples in French, German, Spanish, Italian, Dutch, Portuguese and Swedish, by catalog ID.
translations:
  almond-milk: lait d'amande, mandeldrink, mandelmilch, leche de almendra, bebida de almendra
  apple-juice: jus de pomme, apfelsaft, zumo de manzana, succo di mela, appelsap, äpplejuice
  bread: brot, brood, pão, bröd, pain de mie, pan de molde
  butter: beurre, mantequilla, burro, boter, roomboter, manteiga, smör
  cheese: fromage, käse, queso, formaggio, kaas, queijo
  chicken: poulet, hähnchen, pollo, kipfilet, frango, kyckling
  chocolate: chocolat, schokolade, cioccolato, chocolade, choklad
  cream: crème liquide, sahne, schlagsahne, nata, panna, slagroom, kookroom, grädde, vispgrädde
  egg: oeufs, œufs, eier, huevos, uova, eieren, ovos, ägg
  flour: farine, mehl, weizenmehl, harina, farina, bloem, tarwebloem, farinha, vetemjöl
  ham: jambon, schinken, fiambre, skinka
  honey: miel, honig, miele, honing, honung
  jam: confiture, konfitüre, mermelada, confettura, sylt
  juice: jus, saft, zumo, jugo, succo
  milk: lait, milch, vollmilch, leche, melk, leite, mjölk, mellanmjölk, lättmjölk, standardmjölk
  mustard: moutarde, senf, mostaza, senape, mosterd, mostarda, senap
  oat-milk: lait d'avoine, haferdrink, hafermilch, bebida de avena, haverdrink, havredryck
  oats: flocons d'avoine, haferflocken, avena, havermout, aveia, havregryn
  olive-oil: huile d'olive, olivenöl, aceite de oliva, olio di oliva, olijfolie, azeite, olivolja
  orange-juice: jus d'orange, orangensaft, zumo de naranja, sinaasappelsap, apelsinjuice
  rice: riz, reis, arroz, riso, rijst
  salmon: saumon, lachs, salmone, zalm, salmão
  sausage: saucisse, wurst, salchicha, salsiccia, korv
  sour-cream: saure sahne, schmand, zure room, gräddfil
  soya-milk: lait de soja, sojadrink, bebida de soja, sojadryck
  sugar: sucre, zucker, azúcar, zucchero, suiker, açúcar, socker
  tinned-tuna: thon, thunfisch, atún, tonno, tonijn, atum, tonfisk
  yoghurt: yaourt, joghurt, yogur, iogurte

# Receipt abbreviations that are too short or too ambiguous to expand by rule.
abbreviations:
  appl: apple
  bbq: barbecue
  bcn: bacon
  bf: beef
  bkd: baked
  blk: black
  bns: beans
  br: breast
  brd: bread
  broc: broccoli
  brst: breast
  btr: butter
  bttr: butter
  ched: cheddar
  chee: cheese
  chix: chicken
  chk: chicken
  chkn: chicken
  choc: chocolate
  chp: chips
  chs: cheese
  chse: cheese
  ckn: chicken
  crm: cream
  crn: corn
  frz: frozen
  frzn: frozen
  grk: greek
  grn: green
  grnd: ground
  hny: honey
  jce: juice
  mac: macaroni
  mlk: milk
  mozz: mozzarella
  mush: mushroom
  pb: peanut butter
  pnt: peanut
  pot: potato
  pots: potato
  prk: pork
  saus: sausage
  sce: sauce
  skim: skimmed
  skmd: skimmed
  sld: salad
  smk: smoked
  smkd: smoked
  spag: spaghetti
  stk: steak
  straw: strawberry
  swt: sweet
  tom: tomato
  toms: tomato
  whl: whole
  wht: white
  wmeal: wholemeal
  wtr: water
  ygt: yoghurt
  yog: yoghurt

# Words that make a product non-food even if it names one, as in "lemon washing liquid".
non_food_words: >-
  bath, body, candle, cat, cleaner, conditioner, detergent, dish, dog, face, freshener, gel, hair,
  hand, handwash, kitten, lip, lotion, plate, puppy, scented, shampoo, shaving, soap, wash,
  washing, wipes
