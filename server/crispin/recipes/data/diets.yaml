# For each food: the strictest diet that it suits, and the allergens that it often contains.
# When common brands differ, take the less strict diet and list the allergen. A food that is absent
# here, or has `contents_vary`, is never suggested to a user who has any restriction.

# Plants
- diet: vegan
  allergens: []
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
     rosemary, sage, salad leaves, samphire, shallots, shiitake mushrooms, spaghetti squash,
     spinach, spring greens, spring onions, squash, star fruit, strawberries, swede, sweet potatoes,
     sweetcorn, taro, tarragon, thyme, tomatillos, tomatoes, turnips, watercress, watermelon,
     wild mushrooms]
- diet: vegan
  allergens: []
  foods:
    [frozen berries, frozen broccoli, frozen fruit, frozen green beans, frozen peas, frozen spinach,
     frozen sweetcorn, ice, tinned carrots, tinned fruit, tinned green beans, tinned mandarins,
     tinned mushrooms, tinned peas, tinned peaches, tinned pears, tinned pineapple, tinned pumpkin,
     tinned sweetcorn, tinned tomatoes, passata, tomato purée, apple sauce, olives, beans,
     black beans, kidney beans, pinto beans, white beans, chickpeas, dried beans, lentils,
     red lentils, mung beans, split peas, rice, basmati rice, brown rice, jasmine rice,
     risotto rice, wild rice, cooked rice, rice noodles, rice paper, amaranth, buckwheat, millet,
     polenta, grits, quinoa, tapioca, cornflour, gluten-free flour, popcorn kernels, chia seeds,
     flaxseed, pumpkin seeds, sunflower seeds, coconut milk, coconut cream]
- diet: vegan
  allergens: []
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
- diet: vegan
  allergens: [celery]
  foods:
    [celery, celeriac, vegetables, frozen vegetables, stir-fry vegetables, tinned vegetables,
     tomato juice, ketchup]
- diet: vegan
  allergens: [mustard]
  foods: [cress, mustard seeds, garam masala]
- diet: vegan
  allergens: [sulphites]
  foods:
    [vinegar, balsamic vinegar, cider vinegar, rice vinegar, wine vinegar, dried fruit,
     dried apricots, dried cranberries, dried figs, dried mango, prunes, raisins,
     desiccated coconut, sun-dried tomatoes, artichoke hearts, capers, roasted peppers, sauerkraut,
     salsa, fresh salsa, hot sauce, sweet chilli sauce, jam, marmalade, cranberry sauce, treacle,
     garlic paste, harissa]
- diet: vegan
  allergens: [gluten, mustard, sulphites]
  foods:
    [mustard, Dijon mustard, wholegrain mustard, mustard powder, gherkins, pickled vegetables,
     pickled beetroot, chutney, relish]
- diet: vegan
  allergens: [gluten]
  foods:
    [flour, bread flour, self-raising flour, wholemeal flour, rye flour, baking powder, oats,
     oat milk, bran, bulgur wheat, couscous, farro, pearl barley, semolina, spelt, oven chips,
     corn tortillas, taco shells, mirin]

# Dried pasta is usually vegan, but many brands declare egg.
- diet: vegan
  allergens: [eggs, gluten]
  foods: [pasta, fusilli, macaroni, orzo, penne, spaghetti]
- diet: vegan
  allergens: [eggs, lupin, soya]
  foods: [gluten-free pasta]
- diet: vegan
  allergens: [gluten, soya]
  foods: [soy sauce, gochujang, seitan, tempeh, tortillas, pizza dough, pizza bases, filo pastry]
- diet: vegan
  allergens: [gluten, sesame, soya]
  foods:
    [bread, white bread, wholemeal bread, rye bread, sourdough, baguette, ciabatta, pitta bread,
     hoisin sauce]
- diet: vegan
  allergens: [soya]
  foods: [tofu, edamame, frozen edamame, bean sprouts, soya milk, soya chunks]
- diet: vegan
  allergens: [sesame]
  foods: [sesame seeds, sesame oil, tahini, hummus, seeds]
- diet: vegan
  allergens: [gluten, sesame]
  foods: [falafel]
- diet: vegan
  allergens: [peanuts]
  foods: [groundnut oil]

# Nuts are packed together, so each may carry the others.
- diet: vegan
  allergens: [peanuts, tree_nuts]
  foods:
    [nuts, almonds, Brazil nuts, cashews, chestnuts, hazelnuts, macadamias, peanuts, pecans,
     pine nuts, pistachios, walnuts, ground almonds, peanut butter, almond butter, cashew butter]
- diet: vegan
  allergens: [tree_nuts]
  foods: [almond milk, cashew milk, almond oil, walnut oil, almond extract]
- diet: vegan
  allergens: [gluten, soya, tree_nuts]
  foods: [plant milk, plant butter, plant cream, plant yoghurt, vegan cheese]
- diet: vegan
  allergens: [celery, gluten, mustard]
  foods: [curry powder, Cajun seasoning]
- diet: vegan
  allergens: [celery, gluten, soya]
  foods: [vegetable stock, yeast extract]
- diet: vegan
  allergens: [crustaceans, fish, molluscs, sesame]
  foods: [seaweed]

# Dairy, eggs and honey
- diet: vegetarian
  allergens: []
  foods: [honey]
- diet: vegetarian
  allergens: [milk]
  foods:
    [milk, whole milk, semi-skimmed milk, skimmed milk, long-life milk, lactose-free milk,
     goat’s milk, chocolate milk, evaporated milk, condensed milk, milk powder, buttermilk, kefir,
     butter, garlic butter, ghee, cream, single cream, double cream, clotted cream, whipped cream,
     half-and-half, sour cream, crème fraîche, yoghurt, Greek yoghurt, fromage frais, quark, cheese,
     cheddar, cheese slices, grated cheese, string cheese, Edam, Gouda, Monterey Jack,
     Red Leicester, mozzarella, burrata, brie, cottage cheese, cream cheese, feta, goat’s cheese,
     halloumi, mascarpone, paneer, ricotta, tzatziki]
- diet: vegetarian
  allergens: [milk, sulphites]
  foods: [guacamole, mashed potato, instant mash]
- diet: vegetarian
  allergens: [milk, soya]
  foods: [margarine]
- diet: vegetarian
  allergens: [eggs]
  foods: [eggs, duck eggs, quail eggs, boiled eggs, egg whites, egg yolks, liquid egg, meringues]
- diet: vegetarian
  allergens: [eggs, gluten]
  foods: [tagliatelle, fresh pasta, lasagne sheets, noodles, egg noodles]
- diet: vegetarian
  allergens: [eggs, mustard, soya, sulphites]
  foods: [mayonnaise, aioli, tartare sauce]
- diet: vegan
  allergens: [mustard, soya, sulphites]
  foods: [vegan mayonnaise]
- diet: vegetarian
  allergens: [eggs, milk, mustard, soya, sulphites]
  foods: [ranch dressing, vinaigrette, horseradish]
- diet: vegetarian
  allergens: [celery]
  foods: [roasted vegetables]
- diet: vegetarian
  allergens: [gluten, milk]
  foods: [tortilla chips, crisps, soda bread, crumpets]
- diet: vegetarian
  allergens: [eggs, gluten, milk, sesame, soya]
  foods:
    [bagels, bread rolls, burger buns, hot dog buns, English muffins, flatbreads, naan,
     garlic bread, breadcrumbs, croutons, crackers]
- diet: vegetarian
  allergens: [eggs, gluten, lupin, milk, soya, sulphites]
  foods: [gnocchi, pancake mix, puff pastry]
- diet: vegetarian
  allergens: [eggs, gluten, milk, soya, sulphites, tree_nuts]
  foods: [brioche, croissants, fruit loaf, panettone]
- diet: vegetarian
  allergens: [eggs, lupin, milk, sesame, soya]
  foods: [gluten-free bread]
- diet: vegetarian
  allergens: [eggs, milk]
  foods: [custard]
- diet: vegetarian
  allergens: [eggs, gluten, milk, peanuts, soya, tree_nuts]
  foods:
    [ice cream, frozen yoghurt, biscuits, cookies, graham crackers, chocolate, chocolate chips,
     dark chocolate, white chocolate, chocolate spread]
- diet: vegetarian
  allergens: [gluten, milk, peanuts, sesame, soya, sulphites, tree_nuts]
  foods: [cereal, granola, muesli]
- diet: vegetarian
  allergens: [celery, eggs, gluten, lupin, milk, mustard, soya, sulphites, tree_nuts]
  foods: [vegetarian burgers, vegetarian mince, vegetarian sausages, meat substitute]
- diet: vegetarian
  allergens: [celery, gluten, milk, mustard, soya]
  foods: [taco seasoning]
- diet: vegetarian
  allergens: [celery, eggs, gluten, milk, mustard, soya]
  foods: [white sauce]

# Fish and shellfish
- diet: pescatarian
  allergens: [fish]
  foods:
    [fish, frozen fish, white fish, catfish, cod, haddock, hake, halibut, herring, mackerel,
     monkfish, plaice, salmon, sea bass, sea bream, swordfish, tilapia, trout, tuna steaks,
     smoked mackerel, smoked salmon, anchovies, sardines, tinned fish, tinned salmon, tinned tuna]
- diet: pescatarian
  allergens: [crustaceans, sulphites]
  foods: [prawns, frozen prawns, crab, crayfish, lobster]
- diet: pescatarian
  allergens: [molluscs]
  foods: [clams, mussels, octopus, oysters, scallops, squid]
- diet: pescatarian
  allergens: [eggs, fish, gluten, milk, mustard, soya]
  foods: [breaded fish, fish fingers, fishcakes]

# Sauces and pastes that often hide anchovy, fish sauce, bonito or shrimp paste
- diet: pescatarian
  allergens: [celery, fish, gluten, mustard, soya, sulphites]
  foods: [Worcestershire sauce, barbecue sauce, brown sauce]
- diet: pescatarian
  allergens: [fish, gluten, soya]
  foods: [miso]
- diet: pescatarian
  allergens: [crustaceans, fish, gluten, molluscs, sesame, soya]
  foods: [fish sauce, oyster sauce, black bean sauce, teriyaki sauce, kimchi]
- diet: pescatarian
  allergens: [crustaceans, peanuts, sesame, soya]
  foods: [chilli oil]
- diet: pescatarian
  allergens: [celery, crustaceans, fish, gluten, milk, molluscs]
  foods: [fish stock]
- diet: pescatarian
  allergens:
    [celery, crustaceans, fish, gluten, milk, molluscs, mustard, peanuts, sesame, soya, sulphites,
     tree_nuts]
  foods: [curry paste, curry sauce, stir-fry sauce]
- diet: pescatarian
  allergens: [celery, eggs, fish, gluten, milk, mustard, sesame, soya, sulphites]
  foods: [salad dressing]

# Often cleared with isinglass, which comes from fish
- diet: pescatarian
  allergens: [sulphites]
  foods: [wine, red wine, white wine, rosé wine, sherry, cider]
- diet: pescatarian
  allergens: [gluten, sulphites]
  foods: [beer]

# Meat
- diet: any
  allergens: []
  foods:
    [beef, beef joint, beef mince, beef ribs, steak, stewing beef, bison, chicken, chicken breasts,
     chicken drumsticks, chicken mince, chicken thighs, chicken wings, whole chicken, duck, goat,
     goose, lamb, lamb chops, lamb mince, leg of lamb, liver, pheasant, pork, pork belly,
     pork chops, pork loin, pork mince, pork ribs, pork shoulder, poussin, quail, rabbit, turkey,
     turkey breast, turkey mince, veal, venison, bacon, Canadian bacon, pancetta, gammon,
     prosciutto, duck fat, lard, gelatine, marshmallows]
- diet: any
  allergens: [celery, gluten, milk, mustard, soya, sulphites]
  foods:
    [ham, deli chicken, deli turkey, roast beef, pastrami, corned beef, turkey bacon,
     cooked chicken, tinned chicken, tinned meat, pulled pork, chorizo, pepperoni, tinned chilli,
     chilli con carne, bolognese]
- diet: any
  allergens: [celery, eggs, gluten, milk, mustard, soya, sulphites]
  foods:
    [sausages, bratwurst, smoked sausage, hot dogs, black pudding, burgers, frozen burgers,
     meatballs, chicken nuggets, gravy, gravy granules, rice mix, macaroni cheese]
- diet: any
  allergens: [celery, gluten, milk, mustard, soya, sulphites, tree_nuts]
  foods: [salami, bologna, lunch meat]
- diet: any
  allergens: [celery, eggs, gluten, milk, soya]
  foods: [beef stock, chicken stock]
- diet: any
  allergens: [celery, eggs, fish, gluten, milk, soya]
  foods: [stock, stock cubes]

# Made with animal rennet
- diet: any
  allergens: [milk]
  foods: [pecorino, Gruyère, Emmental, provolone, camembert, blue cheese]
- diet: any
  allergens: [eggs, milk]
  foods: [parmesan, Manchego]
- diet: any
  allergens: [eggs, gluten, milk, peanuts, tree_nuts]
  foods: [pesto]

# Often made with pork, lard or meat
- diet: any
  allergens: [gluten, mustard]
  foods: [baked beans]
- diet: any
  allergens: [soya]
  foods: [refried beans]
- diet: any
  allergens: [celery, gluten, milk, sulphites]
  foods: [pasta sauce]

# The flavour or filling decides, so these meet no restriction.
- diet: any
  contents_vary: true
  allergens: [celery, gluten, milk]
  foods: [soup, tinned soup]
- diet: any
  contents_vary: true
  allergens: [eggs, gluten, milk, sesame, soya]
  foods: [dumplings, filled pasta, instant noodles]
