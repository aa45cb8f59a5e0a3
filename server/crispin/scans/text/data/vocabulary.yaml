# Words of packs and receipts that the food catalog does not have.

# Catalog names that in print usually mean something else, or that label a fridge's drawers.
ignored_names: >-
  alcohol, bass, bitters, chuck, cos, date, dal, essence, extract, flavouring, fuji, gala, game,
  grains, gum, ice, mace, match, pop, port, ranch, roe, rose, rub, sage, savoy, scotch, sole,
  sponge, tape, tongue

# Names that count only if the text names no other food.
generic_names: >-
  chop, dessert, drink, fruit, greens, herbs, loaf, meat, salt, seed, snack, spice, sweet, veg,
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

# Words and brands that make a product non-food even if it names one: "lemon washing liquid".
non_food_words: >-
  andrex, aveeno, balm, bath, bleach, body, candle, cat, cesar, clorox, colgate, cleaner,
  conditioner, detergent, dettol, dish, dog, face, febreze, felix, freshener, friskies, garnier,
  gel, gillette, glade, hair, hand, handwash, iams, kitten, lip, listerine, lotion, lysol, maker,
  neutrogena, nivea, olay, opener, palmolive, pantene, pedigree, plate, puppy, purina, radox,
  savlon, scent, scented, scrub, sensodyne, shampoo, shave, shaving, sheba, shower, soap, suave,
  towel, toy, vaseline, wash, washing, whiskas, wipes
