smash-burgers:
  title: Smashed burgers[ with {cheese}]
  picture: hamburger
  minutes: 15
  servings: 2
  ingredients:
    mince: 280 g beef mince
    buns: 2 pcs @buns
    oil: 1 tsp oil
  extras:
    cheese: 40 g any cheese
    sauce: 2 tbsp ketchup | mayonnaise | barbecue sauce | relish
    topping: 40 g gherkins | tomatoes | any lettuce
  steps:
    - Split the {buns} and toast the cut sides in a heavy frying pan. Roll the {mince} into two loose balls per person.
    - Get the pan very hot and add the {oil}. Press the balls flat with a spatula, season and fry for 2–3 minutes a side, until crusted with no pink inside.[ Melt the {cheese:prepared} on top.]
    - Stack two patties in each bun[ with the {topping:prepared}].[ Add the {sauce}.]

patty-melt:
  title: Patty melt[ with fried {onion}]
  picture: sandwich
  minutes: 25
  servings: 2
  ingredients:
    burgers: 2 pcs any burgers
    bread: 4 slices rye bread | @bread
    cheese: 80 g any cheese
    fat: 1 tbsp oil | 20 g @butter
  extras:
    onion: 1 pcs any onion
    mustard: 2 tsp any mustard
  steps:
    - Fry the {burgers} over a medium-high heat for the time on the pack, until the juices run clear and no pink remains.[ Slice the {onion} and brown in the fat alongside.]
    - Sandwich each one in the {bread} with the {cheese:prepared} above and below.[ Tuck in the {onion}.][ Add a smear of the {mustard}.]
    - Wipe the pan, add the {fat} and fry the sandwiches over a medium-low heat for 3 minutes a side, pressing down, until crisp and melted.

diner-burgers:
  title: Burgers on pan-toasted {bread:plural}
  picture: hamburger
  minutes: 20
  servings: 2
  ingredients:
    burgers: 2 pcs any burgers
    bread: 2 pcs @buns | 4 slices @bread
    oil: 1 tsp oil
  extras:
    bacon: 2 slices bacon
    topping: 60 g tomatoes | any lettuce | gherkins | coleslaw
    sauce: 2 tbsp ketchup | mayonnaise | barbecue sauce | 2 tsp any mustard
  steps:
    - Season the {burgers} and fry in the {oil} over a medium-high heat for the time on the pack, turning once, until no pink remains inside.[ Fry the {bacon} beside them until crisp.]
    - Rest the meat on a plate and toast the {bread:prepared} in the pan juices for 1 minute.
    - "[Spread with the {sauce}. ]Fill with the burgers[ and {topping:prepared}] and eat while hot."

rissoles:
  title: Pan-fried {mince} rissoles
  picture: falafel
  minutes: 25
  servings: 2
  ingredients:
    mince: 300 g @mince
    bread: 2 slices @bread
    onion: 0.5 pcs any onion | 2 cloves garlic | 1 pcs shallots
    liquid: 80 ml water | any milk
    oil: 1 tbsp oil
  extras:
    mustard: 2 tsp any mustard | Worcestershire sauce | ketchup
    salad: 80 g @salad
  steps:
    - Tear up the {bread}, soak in the {liquid} for 5 minutes and mash to a paste.
    - Knead with the {mince}, the grated {onion}[, the {mustard}] and plenty of salt and pepper until sticky. Shape into patties 2 cm thick.
    - Fry in the {oil} over a medium heat for 6 minutes a side, until well browned with no pink in the middle.[ Serve with the {salad}.]

chilli-con-carne:
  title: Chilli con carne with {beans:plural}
  picture: pot-of-food
  minutes: 35
  servings: 2
  ingredients:
    mince: 250 g beef mince | turkey mince | pork mince
    beans: 400 g kidney beans | any beans
    tomatoes: 400 g tinned tomatoes | passata
    spice: 2 tsp chilli powder | 1 tbsp taco seasoning | paprika
    oil: 1 tbsp oil
  extras:
    onion: 1 pcs any onion
    cumin: 1 tsp cumin
    cream: 2 tbsp sour cream
  steps:
    - Fry the {mince}[ and {onion:prepared}] in the {oil} over a high heat for 8 minutes, until browned with no pink left.
    - Stir in the {spice}[ and {cumin}] for 1 minute. Add the {tomatoes}, the {beans:prepared} and a splash of water.
    - Simmer, half covered, for 22 minutes, until thick. Add salt to taste[ and top with the {cream}].

cottage-pie:
  title: "{mince} pie with a mash top"
  picture: pie
  minutes: 45
  servings: 2
  ingredients:
    mince: 250 g beef mince | lamb mince | turkey mince
    potatoes: 500 g potatoes | sweet potatoes
    vegetable: 200 g any carrots | frozen vegetables | @peas | tinned vegetables
    stock: 200 ml beef stock | @stock | gravy
    fat: 2 tbsp oil | 30 g @butter
  extras:
    onion: 1 pcs any onion
    sauce: 1 tbsp Worcestershire sauce | tomato purée | ketchup
    cheese: 40 g any cheese
  steps:
    - Peel and chop the {potatoes} and boil for 15–18 minutes, until soft. Drain and mash with the {fat} and salt.
    - Meanwhile, fry the {mince}[ and {onion:prepared}] over a high heat for 7 minutes, until no pink remains.
    - Add the {vegetable:prepared}[, {sauce}] and {stock}. Simmer for 15 minutes, until thick, and season.
    - Spread in a baking dish and cover with the mash[ and {cheese:prepared}]. Grill for 6–8 minutes, until browned.

koftas:
  title: "{mince} koftas with {herbs} yoghurt"
  picture: oden
  minutes: 25
  servings: 2
  ingredients:
    mince: 300 g lamb mince | @mince
    yoghurt: 150 g @yoghurt
    herbs: 20 g mint | coriander | parsley
    oil: 1 tbsp oil
  extras:
    spice: 2 tsp cumin | ground coriander | harissa
    citrus: 0.5 pcs lemons | 1 pcs limes
    bread: 2 pcs @flatbread
  steps:
    - Knead the {mince} with half the {herbs:prepared}[, the {spice}] and plenty of salt and pepper. Shape into short sausages as thick as a thumb.
    - Fry in the {oil} over a medium-high heat for 10–12 minutes, turning, until browned with no pink inside.
    - Stir the remaining {herbs} into the plain {yoghurt} with a pinch of salt[ and the juice of the {citrus}].
    - Spoon the sauce over the koftas[ and serve in the warmed {bread}].

meatballs-in-sauce:
  title: Meatballs in tomato sauce[ with {pasta}]
  picture: spaghetti
  minutes: 25
  servings: 2
  ingredients:
    meatballs: 12 pcs meatballs
    tomatoes: 400 g passata | tinned tomatoes | pasta sauce
    oil: 1 tbsp oil
  extras:
    garlic: 2 cloves garlic
    pasta: 160 g spaghetti | @pasta
    cheese: 20 g @finishing-cheese
  steps:
    - Brown the {meatballs} in the {oil} over a medium-high heat for 6 minutes, shaking the pan.
    - Add the[ {garlic:prepared} and] {tomatoes}. Cover and simmer for 15 minutes, until a meatball cut in half is steaming with no pink inside.
    - "[Meanwhile, boil the {pasta} for the time on the pack and drain.]"
    - Season the sauce and serve[ with the {cheese:prepared}].

sloppy-joes:
  title: "{mince} sloppy joes"
  picture: hamburger
  minutes: 20
  servings: 2
  ingredients:
    mince: 250 g beef mince | turkey mince | pork mince
    bread: 2 pcs @buns | hot dog buns | 0.5 pcs baguette | 4 slices @bread
    sauce: 6 tbsp ketchup | barbecue sauce | 200 g pasta sauce
    water: 80 ml water
  extras:
    vegetable: 1 pcs any onion | any bell peppers
    mustard: 2 tsp any mustard | Worcestershire sauce
  steps:
    - Fry the {mince}[ with the {vegetable:prepared}] over a medium-high heat for 8 minutes, breaking it up finely, until no pink remains. Spoon off the fat.
    - Add the {sauce}[, {mustard}] and {water}. Simmer for 8 minutes, until thick enough to heap, and season.
    - Toast the {bread:prepared} and pile the meat on top.

picadillo:
  title: Mexican {mince} and potato picadillo
  picture: shallow-pan-of-food
  minutes: 30
  servings: 2
  ingredients:
    mince: 250 g beef mince | pork mince | turkey mince
    potatoes: 300 g any potatoes
    tomatoes: 250 g any tomatoes | tinned tomatoes | any salsa
    water: 150 ml water
  extras:
    chilli: 1 pcs any chillies
    cumin: 1 tsp cumin
    tortillas: 4 pcs corn tortillas | tortillas
  steps:
    - Brown the {mince} over a high heat for 6 minutes, until no pink remains.[ Stir in the {cumin}.]
    - Cut the {potatoes} into 1 cm dice and add with the {tomatoes:prepared}[, {chilli:prepared}] and {water}.
    - Season, cover and simmer for 15 minutes, until the potato is tender. Uncover and boil off most of the liquid.[ Serve with the warmed {tortillas}.]

hamburger-steaks:
  title: Hamburger steaks smothered in {vegetable:plural}
  picture: cut-of-meat
  minutes: 25
  servings: 2
  ingredients:
    mince: 320 g beef mince
    vegetable: 250 g any onion | @mushrooms
    liquid: 150 ml water | beef stock | red wine | @stock
    oil: 1 tbsp oil
  extras:
    flour: 2 tsp @flour
    sauce: 2 tsp Worcestershire sauce | soy sauce | tomato purée
  steps:
    - Season the {mince} well and shape into ovals 2 cm thick. Sear in the {oil} over a high heat for 3 minutes a side and lift out.
    - Slice the {vegetable} and fry in the same pan over a medium heat for 9 minutes, until brown.[ Stir in the {flour}.]
    - Add the {liquid}[ and {sauce}] and scrape the pan. Return the steaks, cover and simmer for 6 minutes, until no pink remains inside.

lettuce-cups:
  title: "{mince} lettuce cups with {citrus}"
  picture: leafy-green
  minutes: 15
  servings: 2
  ingredients:
    mince: 300 g pork mince | chicken mince | turkey mince | beef mince
    lettuce: 150 g lettuce | iceberg lettuce | romaine lettuce | chicory
    citrus: 1 pcs limes | 0.5 pcs lemons
    sauce: 1.5 tbsp fish sauce | soy sauce
  extras:
    onion: 2 pcs shallots | spring onions
    chilli: 1 pcs any chillies
    herbs: 15 g mint | coriander
  steps:
    - Cook the {mince} with a splash of water over a high heat for 7 minutes, breaking it up, until no pink remains and the pan is dry.
    - Off the heat, stir in the {sauce}[, the {onion:prepared}][, the {chilli:prepared}] and the juice of the {citrus}.
    - Separate the {lettuce} into leaves and spoon in the meat.[ Top with the {herbs:prepared}.]
