# Foods with meat or another slaughter product, grouped by the allergens that they often contain.

- allergens: []
  foods:
    [beef, beef joint, beef mince, beef ribs, steak, stewing beef, bison, chicken, chicken breasts,
     chicken drumsticks, chicken mince, chicken thighs, chicken wings, whole chicken, duck, goat,
     goose, lamb, lamb chops, lamb mince, leg of lamb, liver, pheasant, pork, pork belly,
     pork chops, pork loin, pork mince, pork ribs, pork shoulder, poussin, quail, rabbit, turkey,
     turkey breast, turkey mince, veal, venison, bacon, Canadian bacon, pancetta, gammon,
     prosciutto, duck fat, lard, gelatine]

- allergens: [celery, gluten, milk, mustard, soya, sulphites]
  foods:
    [ham, deli chicken, deli turkey, roast beef, pastrami, corned beef, turkey bacon,
     cooked chicken, tinned chicken, tinned meat, pulled pork, chorizo, pepperoni, tinned chilli,
     chilli con carne, bolognese, cooked turkey]

- allergens: [celery, eggs, gluten, milk, mustard, soya, sulphites]
  foods:
    [sausages, bratwurst, smoked sausage, hot dogs, black pudding, burgers, frozen burgers,
     meatballs, chicken nuggets, gravy, gravy granules, rice mix, macaroni cheese]

- allergens: [celery, gluten, milk, mustard, soya, sulphites, tree_nuts]
  foods: [salami, bologna, lunch meat]

- allergens: [celery, eggs, gluten, milk, soya]
  foods: [beef stock, chicken stock]

- allergens: [celery, eggs, fish, gluten, milk, soya]
  foods: [stock, stock cubes]

# Made with animal rennet
- allergens: [milk]
  foods: [pecorino, Gruyère, Emmental, provolone, camembert, blue cheese, burrata]

- allergens: [eggs, milk]
  foods: [parmesan, Manchego]

- allergens: [eggs, gluten, milk, peanuts, tree_nuts]
  foods: [pesto]

# Set with gelatine
- allergens: [eggs]
  foods: [marshmallows]

# Often made with lard
- allergens: [soya]
  foods: [refried beans]

- allergens: [eggs, gluten, milk, soya]
  foods: [biscuit dough, shortcrust pastry]

# The flavour or filling decides, so these meet no restriction.
- allergens: [celery, gluten, milk]
  contents_vary: true
  foods: [soup, tinned soup]

- allergens: [eggs, gluten, milk, sesame, soya]
  contents_vary: true
  foods: [dumplings, filled pasta, instant noodles]
