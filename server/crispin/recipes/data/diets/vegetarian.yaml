# Foods with dairy, egg or honey, grouped by the allergens that they often contain.

- allergens: []
  foods: [honey]

- allergens: [milk]
  foods:
    [milk, whole milk, semi-skimmed milk, skimmed milk, long-life milk, lactose-free milk,
     goat’s milk, chocolate milk, evaporated milk, condensed milk, milk powder, buttermilk, kefir,
     butter, garlic butter, ghee, cream, single cream, double cream, clotted cream, whipped cream,
     half-and-half, sour cream, crème fraîche, yoghurt, Greek yoghurt, fromage frais, quark, cheese,
     cheddar, grated cheese, string cheese, Edam, Gouda, Monterey Jack,
     Red Leicester, mozzarella, brie, cottage cheese, cream cheese, feta, goat’s cheese,
     halloumi, mascarpone, paneer, ricotta, tzatziki, flavoured yoghurt]

- allergens: [milk, sulphites]
  foods: [guacamole, mashed potato, cooked potatoes, instant mash]

- allergens: [milk, soya]
  foods: [margarine, cheese slices]

- allergens: [eggs]
  foods: [eggs, duck eggs, quail eggs, boiled eggs, egg whites, egg yolks, liquid egg, meringues]

- allergens: [eggs, gluten]
  foods: [tagliatelle, fresh pasta, cooked pasta, lasagne sheets, noodles, egg noodles]

- allergens: [eggs, mustard, soya, sulphites]
  foods: [mayonnaise, aioli, tartare sauce]

- allergens: [eggs, milk, mustard, soya, sulphites]
  foods: [ranch dressing, vinaigrette, horseradish, coleslaw]

- allergens: [celery, eggs, milk, mustard, soya, sulphites]
  foods: [potato salad]

- allergens: [celery]
  foods: [roasted vegetables]

- allergens: [celery, gluten, milk, sulphites]
  foods: [pasta sauce]

- allergens: [gluten, milk]
  foods: [tortilla chips, crisps, soda bread, crumpets]

- allergens: [eggs, gluten, milk, sesame, soya]
  foods:
    [bagels, bread rolls, burger buns, hot dog buns, English muffins, flatbreads, naan,
     garlic bread, breadcrumbs, croutons, crackers, pretzels]

- allergens: [eggs, gluten, lupin, milk, soya, sulphites]
  foods: [gnocchi, pancake mix, puff pastry]

- allergens: [eggs, gluten, milk, soya, sulphites, tree_nuts]
  foods: [brioche, croissants, fruit loaf, panettone]

- allergens: [eggs, lupin, milk, sesame, soya]
  foods: [gluten-free bread]

- allergens: [eggs, milk]
  foods: [custard, lemon curd]

- allergens: [eggs, gluten, milk, peanuts, soya, tree_nuts]
  foods:
    [ice cream, frozen yoghurt, biscuits, cookies, graham crackers, chocolate, chocolate chips,
     dark chocolate, white chocolate, chocolate spread]

- allergens: [gluten, milk, peanuts, sesame, soya, sulphites, tree_nuts]
  foods: [cereal, granola, muesli]

- allergens: [celery, eggs, gluten, lupin, milk, mustard, soya, sulphites, tree_nuts]
  foods: [vegetarian burgers, vegetarian mince, vegetarian sausages, meat substitute]

- allergens: [celery, gluten, milk, mustard, soya]
  foods: [taco seasoning]

- allergens: [celery, eggs, gluten, milk, mustard, soya]
  foods: [white sauce]
