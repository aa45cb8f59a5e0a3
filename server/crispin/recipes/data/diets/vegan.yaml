# Foods that suit every diet, grouped by the allergens that they often contain.

- allergens: []
  foods:
    [apples, green apples, apricots, artichokes, asparagus, aubergine, avocados, baby carrots,
     baby corn, bamboo shoots, bananas, basil, beetroot, bell peppers, green peppers, red peppers,
     yellow peppers, berries, blackberries, blackcurrants, blueberries, broad beans, broccoli,
     Tenderstem broccoli, Brussels sprouts, butternut squash, cabbage, red cabbage, Savoy cabbage,
     cantaloupe, carrots, cassava, cauliflower, chard, cherries, cherry tomatoes, chervil,
     chestnut mushrooms, chicory, chillies, Chinese leaf, chives, coconut, coleslaw mix, coriander,
     courgettes, cranberries, cucumber, custard apples, dates, dill, dragon fruit, fennel, figs,
     fresh herbs, fruit, fruit salad, galangal, garlic, ginger, gooseberries, grapes, grapefruit,
     green beans, guavas, honeydew melon, iceberg lettuce, jackfruit, jalapeños,
     Jerusalem artichokes, jicama, kale, kiwi fruit, kohlrabi, kumquats, leeks, lemons, lemongrass,
     lettuce, limes, lychees, mandarins, mangetout, mangoes, melon, mint, mushrooms, nectarines,
     new potatoes, okra, onions, red onions, oranges, oregano, oyster mushrooms, pak choi, papayas,
     parsley, parsnips, passion fruit, peas, peaches, pears, persimmons, pineapple, plantains,
     plums, pomegranates, pomegranate seeds, portobello mushrooms, potatoes, prickly pears, pumpkin,
     quinces, radicchio, radishes, raspberries, redcurrants, rhubarb, rocket, romaine lettuce,
     rosemary, sage, samphire, shallots, shiitake mushrooms, spaghetti squash,
     spinach, spring greens, spring onions, squash, star fruit, strawberries, swede, sweet potatoes,
     sweetcorn, taro, tarragon, thyme, tomatillos, tomatoes, turnips, watercress, watermelon,
     wild mushrooms]

- allergens: []
  foods:
    [frozen berries, frozen broccoli, frozen fruit, frozen green beans, frozen peas, frozen spinach,
     frozen sweetcorn, ice, tinned carrots, tinned fruit, tinned green beans, tinned mandarins,
     tinned mushrooms, tinned peas, tinned peaches, tinned pears, tinned pineapple, tinned pumpkin,
     tinned sweetcorn, tinned tomatoes, passata, tomato purée, olives, beans,
     black beans, kidney beans, pinto beans, white beans, chickpeas, dried beans, lentils,
     red lentils, tinned lentils, mung beans, split peas, rice, basmati rice, brown rice,
     jasmine rice, risotto rice, wild rice, cooked rice, rice noodles, rice paper, amaranth,
     buckwheat, millet, polenta, grits, quinoa, tapioca, gluten-free flour,
     popcorn kernels, chia seeds, flaxseed, pumpkin seeds, sunflower seeds]

- allergens: []
  foods:
    [water, sparkling water, salt, black pepper, oil, olive oil, vegetable oil, rapeseed oil,
     sunflower oil, avocado oil, grapeseed oil, coconut oil, sugar, brown sugar, icing sugar, syrup,
     maple syrup, corn syrup, cocoa powder, vanilla extract, bicarbonate of soda, yeast,
     fresh yeast, nutritional yeast, allspice, bay leaves, caraway seeds, cardamom, chilli flakes,
     chilli powder, cinnamon, cloves, cumin, dried basil, dried herbs, dried oregano, dried thyme,
     fennel seeds, garlic powder, ground coriander, ground ginger, nutmeg, onion powder, paprika,
     saffron, star anise, sumac, turmeric, tamarind, tamarind paste, juice, apple juice,
     cranberry juice, orange juice, pineapple juice, coconut water, rice milk, coffee,
     instant coffee, tea, green tea]

- allergens: [celery]
  foods:
    [celery, celeriac, vegetables, frozen vegetables, stir-fry vegetables, tinned vegetables,
     tomato juice, ketchup]

- allergens: [mustard]
  foods: [cress, salad leaves, mustard seeds, garam masala]

- allergens: [sulphites]
  foods:
    [apple sauce, coconut milk, coconut cream, cornflour,
     balsamic vinegar, cider vinegar, rice vinegar, wine vinegar, dried fruit,
     dried apricots, dried cranberries, dried figs, dried mango, prunes, raisins,
     desiccated coconut, sun-dried tomatoes, artichoke hearts, capers, roasted peppers, sauerkraut,
     salsa, fresh salsa, hot sauce, sweet chilli sauce, jam, marmalade, cranberry sauce, treacle,
     garlic paste, harissa]

# Plain vinegar is often malt vinegar.
- allergens: [gluten, sulphites]
  foods: [vinegar]

- allergens: [gluten, mustard]
  foods: [baked beans]

- allergens: [gluten, mustard, sulphites]
  foods:
    [mustard, Dijon mustard, wholegrain mustard, mustard powder, gherkins, pickled vegetables,
     pickled beetroot, chutney, relish, mint sauce]

- allergens: [gluten]
  foods:
    [flour, bread flour, self-raising flour, wholemeal flour, rye flour, baking powder, oats,
     oat milk, bran, bulgur wheat, couscous, farro, pearl barley, semolina, spelt, oven chips,
     corn tortillas, taco shells, mirin]

# Dried pasta is usually vegan, but many brands declare egg.
- allergens: [eggs, gluten]
  foods: [pasta, fusilli, macaroni, orzo, penne, spaghetti]

- allergens: [eggs, lupin, soya]
  foods: [gluten-free pasta]

- allergens: [gluten, soya]
  foods: [soy sauce, gochujang, seitan, tempeh, tortillas, pizza dough, pizza bases, filo pastry]

- allergens: [gluten, sesame, soya]
  foods:
    [bread, white bread, wholemeal bread, rye bread, sourdough, baguette, ciabatta, pitta bread,
     hoisin sauce]

- allergens: [soya]
  foods: [tofu, edamame, frozen edamame, bean sprouts, soya milk, soya chunks]

- allergens: [sesame]
  foods: [sesame seeds, sesame oil, tahini, hummus, seeds]

- allergens: [gluten, sesame]
  foods: [falafel]

- allergens: [peanuts]
  foods: [groundnut oil]

# Nuts are packed together, so each may carry the others.
- allergens: [peanuts, tree_nuts]
  foods:
    [nuts, almonds, Brazil nuts, cashews, chestnuts, hazelnuts, macadamias, peanuts, pecans,
     pine nuts, pistachios, walnuts, ground almonds, peanut butter, almond butter, cashew butter]

- allergens: [tree_nuts]
  foods: [almond milk, cashew milk, almond oil, walnut oil, almond extract]

- allergens: [gluten, soya, tree_nuts]
  foods: [plant milk, plant butter, plant cream, plant yoghurt, vegan cheese]

- allergens: [celery, gluten, mustard]
  foods: [curry powder, Cajun seasoning]

- allergens: [celery, gluten, soya]
  foods: [vegetable stock, yeast extract]

- allergens: [crustaceans, fish, molluscs, sesame]
  foods: [seaweed]

- allergens: [mustard, soya, sulphites]
  foods: [vegan mayonnaise]
