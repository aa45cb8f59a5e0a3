beef-tacos:
  title: "{mince} tacos"
  picture: taco
  minutes: 20
  servings: 2
  ingredients:
    mince: 250 g beef mince | turkey mince | pork mince | chicken mince
    shells: 6 pcs taco shells | corn tortillas | 4 pcs tortillas
    spice: 1 tbsp taco seasoning | 2 tsp chilli powder | cumin | Cajun seasoning
    water: 80 ml water
  extras:
    cheese: 50 g any cheese
    salad: 60 g any lettuce
    salsa: 4 tbsp any salsa | sour cream | guacamole
  steps:
    - Fry the {mince} over a high heat for 7 minutes, breaking it up, until browned with no pink left.
    - Add the {spice} and {water} and simmer for 5 minutes, until just moist. Taste for salt.
    - Warm the {shells} as the pack directs and fill with the meat[ and {salad:prepared}].[ Top with the {cheese:prepared}.][ Spoon on the {salsa}.]

fajitas:
  title: "{meat} fajitas"
  picture: burrito
  minutes: 20
  servings: 2
  ingredients:
    meat: 280 g @chicken | steak | pork loin
    peppers: 2 pcs any bell peppers
    tortillas: 4 pcs tortillas | 6 pcs corn tortillas
    spice: 1 tbsp taco seasoning | Cajun seasoning | paprika
    oil: 2 tbsp oil
  extras:
    onion: 1 pcs any onion
    topping: 4 tbsp sour cream | guacamole | any salsa
  steps:
    - Cut the {meat} into thin strips and toss with the {spice}, half the {oil} and a little salt.
    - Slice the {peppers}[ and {onion}] and char in the remaining oil over a high heat for 5 minutes. Lift out.
    - Fry the meat for 5–6 minutes, until no pink remains, then toss the vegetables back in.
    - Roll up in the warmed {tortillas}[ with the {topping}].

quesadillas:
  title: "[{filling} and ]{cheese} quesadillas"
  picture: stuffed-flatbread
  minutes: 15
  servings: 2
  ingredients:
    tortillas: 4 pcs tortillas | 6 pcs corn tortillas
    cheese: 140 g @melting-cheese
  extras:
    filling: 150 g cooked chicken | ham | refried beans | black beans | pulled pork | tinned sweetcorn
    chilli: 1 pcs any chillies | 2 pcs spring onions
    dip: 4 tbsp any salsa | guacamole | sour cream
  steps:
    - Cover half of each of the {tortillas} with the {cheese:prepared}[ and {filling:prepared}].[ Add the {chilli:prepared}.] Fold over and press.
    - Cook in a dry frying pan over a medium heat for 2–3 minutes a side, until crisp outside and piping hot within.
    - Cut into wedges[ and serve with the {dip}].

bean-burritos:
  title: "{beans} and rice burritos"
  picture: burrito
  minutes: 25
  servings: 2
  ingredients:
    beans: 400 g refried beans | black beans | pinto beans | kidney beans | beans
    tortillas: 4 pcs tortillas
    rice: 80 g @white-rice
    salsa: 120 g any salsa
  extras:
    cheese: 60 g any cheese | vegan cheese
    avocado: 1 pcs avocados
  steps:
    - Boil the {rice} for 10–12 minutes, drain and stir in half the {salsa}.
    - Heat the {beans:prepared} with the remaining salsa for 5 minutes, mashing as you stir.
    - Spoon both along the warmed {tortillas}[ and add the {cheese:prepared}].[ Top with the {avocado:prepared}.] Fold in the ends and roll tightly.
    - Toast seam side down in a dry pan for 2 minutes to seal.

nachos:
  title: Loaded nachos[ with {beans:plural}]
  picture: taco
  minutes: 15
  servings: 2
  ingredients:
    chips: 150 g tortilla chips
    cheese: 120 g @melting-cheese
    salsa: 150 g any salsa | any tomatoes
  extras:
    beans: 250 g refried beans | tinned chilli | black beans | beans
    chilli: 1 pcs jalapeños | chillies
    cream: 4 tbsp sour cream | guacamole
  steps:
    - Heat the oven to 200°C (400°F).[ Warm the {beans:prepared} in a saucepan until piping hot.]
    - Layer the {chips} on a tray with the[ {beans} and] {cheese:prepared}, so that every layer gets some.[ Scatter with the {chilli:prepared}.]
    - Bake for 6–8 minutes, until melted. Spoon over the {salsa:prepared}[ and {cream}].

enchiladas:
  title: "{filling} enchiladas"
  picture: tamale
  minutes: 30
  servings: 2
  ingredients:
    filling: 250 g cooked chicken | pulled pork | tinned chicken | roasted vegetables
    tortillas: 4 pcs tortillas | 6 pcs corn tortillas
    sauce: 300 g any salsa
    cheese: 100 g @melting-cheese
  extras:
    cream: 4 tbsp sour cream | cream cheese
  steps:
    - Heat the oven to 200°C (400°F). Mix the {filling:prepared} with a third of the {sauce}[ and all the {cream}].
    - Warm the {tortillas} so that they bend, roll up around the filling and pack into a baking dish.
    - Cover with the remaining salsa and the {cheese:prepared}. Bake for 20 minutes, until bubbling and piping hot in the centre.

fish-finger-tacos:
  title: "{fish} tacos with slaw"
  picture: taco
  minutes: 25
  servings: 2
  ingredients:
    fish: 220 g fish fingers | breaded fish | chicken nuggets
    tortillas: 4 pcs tortillas | corn tortillas
    cabbage: 150 g any cabbage | coleslaw mix | any lettuce
    sauce: 3 tbsp mayonnaise | sour cream
  extras:
    lime: 1 pcs limes
    chilli: 1 tsp hot sauce
  steps:
    - Bake the {fish} as the pack directs, until crisp and piping hot.
    - Toss the {cabbage:prepared} with the {sauce}[, the juice of the {lime}] and a pinch of salt.
    - Char the {tortillas} in a dry pan for 20 seconds a side. Fill with the slaw and {fish}[, and shake over the {chilli}].

sweet-potato-tacos:
  title: Roast {vegetable} and {beans} tacos
  picture: taco
  minutes: 30
  servings: 2
  ingredients:
    vegetable: 400 g sweet potatoes | cauliflower | any squash
    beans: 400 g black beans | chickpeas | pinto beans
    tortillas: 6 pcs corn tortillas | taco shells | 4 pcs tortillas
    spice: 2 tsp paprika | cumin | taco seasoning
    oil: 2 tbsp oil
  extras:
    topping: 100 g avocados | guacamole | any salsa | 50 g feta
  steps:
    - Heat the oven to 220°C (425°F). Cut the {vegetable} into 2 cm pieces and toss with the {oil}, {spice} and salt.
    - Roast for 18 minutes, then stir in the {beans:prepared} and roast for 6 more.
    - Pile into the warmed {tortillas}[ and top with the {topping:prepared}].

flatbread-pizza:
  title: "{base} pizzas[ with {topping:plural}]"
  picture: pizza
  minutes: 15
  servings: 2
  ingredients:
    base: 2 pcs naan | flatbreads | tortillas | 4 pcs pitta bread
    sauce: 120 g passata | pasta sauce | 3 tbsp tomato purée | pesto
    cheese: 125 g mozzarella | @melting-cheese
  extras:
    topping: 60 g pepperoni | salami | ham | @mushrooms | any bell peppers | olives | artichoke hearts
    herbs: 1 tsp dried oregano | dried herbs | dried basil
  steps:
    - Heat the oven to 220°C (425°F) with a tray inside.
    - Spread the {base} thinly with the {sauce}[ and sprinkle with the {herbs}]. Add the {cheese:prepared}[ and {topping:prepared}].
    - Slide onto the hot tray and bake for 6–8 minutes, until the edges are crisp and the cheese bubbles.

calzone:
  title: "{filling} and {cheese} calzone"
  picture: dumpling
  minutes: 30
  servings: 2
  ingredients:
    dough: 350 g pizza dough
    cheese: 125 g mozzarella | ricotta | any cheese
    filling: 100 g ham | salami | pepperoni | roasted peppers | artichoke hearts
    oil: 1 tbsp olive oil
  extras:
    sauce: 150 g pasta sauce | passata
  steps:
    - Heat the oven to 230°C (450°F). Roll the {dough} into one thin round per person.
    - Heap the {cheese:prepared} and {filling:prepared} on one half, fold over and crimp firmly. Brush with the {oil} and cut a small vent.
    - Bake for 15–18 minutes, until well browned underneath.[ Warm the {sauce} for dipping.]

falafel-wraps:
  title: Falafel and {sauce} in warm {bread:plural}
  picture: stuffed-flatbread
  minutes: 15
  servings: 2
  ingredients:
    falafel: 200 g falafel
    bread: 2 pcs @flatbread
    sauce: 4 tbsp hummus | tzatziki | Greek yoghurt
    vegetable: 150 g any tomatoes | cucumber | red cabbage | any lettuce
  extras:
    pickles: 30 g gherkins | pickled vegetables
  steps:
    - Bake the {falafel} at 200°C (400°F) for 10 minutes, until piping hot, warming the {bread} for the last minute.
    - Spread the bread with the {sauce} and lightly crush the falafel onto it.
    - Add the {vegetable:prepared}[ and {pickles:prepared}], season and fold.

taco-salad:
  title: "{mince} taco salad"
  picture: green-salad
  minutes: 15
  servings: 2
  ingredients:
    mince: 250 g beef mince | turkey mince
    lettuce: 150 g any lettuce
    chips: 50 g tortilla chips | taco shells
    dressing: 5 tbsp any salsa | sour cream | ranch dressing
  extras:
    spice: 2 tsp taco seasoning | cumin
    cheese: 50 g any cheese
    tomatoes: 150 g any tomatoes
  steps:
    - Fry the {mince} with[ the {spice},] salt and pepper over a high heat for 8 minutes, until crisp with no pink left. Cool for 2 minutes.
    - Divide the {lettuce:prepared}[ and {tomatoes:prepared}] between bowls and add the meat[ and {cheese:prepared}].
    - Crush the {chips} over the top and spoon on the {dressing}.

bean-tacos:
  title: Crushed {beans} tacos with {topping:plural}
  picture: taco
  minutes: 15
  servings: 2
  ingredients:
    beans: 400 g black beans | pinto beans | kidney beans | beans
    tortillas: 6 pcs corn tortillas | 4 pcs tortillas
    topping: 1 pcs avocados | 120 g any salsa | guacamole | any tomatoes
    oil: 1 tbsp oil
  extras:
    onion: 0.5 pcs any onion
    cheese: 50 g feta | any cheese
    lime: 1 pcs limes
  steps:
    - Warm the {oil} over a medium heat[ and brown the {onion:prepared} for 5 minutes]. Add the {beans} with a little of their liquid, season and crush for 5 minutes, until thick.
    - Blister the {tortillas} in a hot dry pan and keep them soft in a folded towel.
    - Spread with the beans and add the {topping:prepared}[ and {cheese:prepared}].[ Squeeze over the {lime}.]
