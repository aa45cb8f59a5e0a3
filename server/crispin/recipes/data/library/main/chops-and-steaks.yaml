pork-and-apples:
  title: "{pork:plural} with fried {fruit:plural}"
  picture: cut-of-meat
  minutes: 25
  servings: 2
  ingredients:
    pork: 350 g pork chops | pork loin | pork
    fruit: 2 pcs any apples | pears | peaches | 4 pcs plums
    liquid: 100 ml water | cider | apple juice
    oil: 1 tbsp oil
  extras:
    mustard: 2 tsp any mustard
    herbs: 1 tsp sage | any thyme
  steps:
    - Season the {pork}, in pieces about 2 cm thick. Fry in the {oil} over a medium-high heat for 4 minutes a side and lift out.
    - Cut the {fruit} into wedges and fry in the same pan[ with the {herbs}] for 4 minutes, until golden.
    - Add the {liquid}[ and {mustard}], return the meat and simmer for 4 minutes, until the juices run clear and no pink remains.

milk-braised-pork:
  title: Italian milk-braised pork
  picture: pot-of-food
  minutes: 80
  servings: 2
  ingredients:
    pork: 400 g pork shoulder | pork | pork loin
    milk: 450 ml whole milk | milk | semi-skimmed milk
    oil: 1 tbsp oil
  extras:
    garlic: 3 cloves garlic
    herbs: 1 tsp sage | rosemary
    lemon: 0.5 pcs lemons
  steps:
    - Cut the {pork} into large chunks, season well and brown in the {oil} in a snug saucepan for 8 minutes.
    - Pour in the {milk}.[ Add the {garlic:prepared}.][ Drop in the {herbs}.][ Add strips of zest from the {lemon}.]
    - Simmer very gently, half covered, for 1 hour, until the meat is tender with no pink inside. The milk is meant to curdle.
    - Uncover and boil until the curds turn nut brown, then spoon them over the meat.

caramel-pork:
  title: Vietnamese caramel pork
  picture: curry-rice
  minutes: 45
  servings: 2
  ingredients:
    pork: 350 g pork belly | pork shoulder | pork
    sugar: 3 tbsp any sugar
    sauce: 2 tbsp fish sauce | soy sauce
    liquid: 250 ml water | coconut water
  extras:
    shallots: 2 pcs shallots | 0.5 pcs any onion
    rice: 150 g @rice
  steps:
    - Melt the {sugar} in a saucepan over a medium heat for 3–4 minutes, until amber. Carefully stir in the {pork}, cut into 2 cm pieces.
    - Add the {sauce}[, {shallots:prepared}] and {liquid} with lots of pepper.
    - Simmer uncovered for 35 minutes, until the meat is tender with no pink inside and the sauce is a sticky glaze.
    - "[Meanwhile, boil the {rice} for the time on the pack.]"

mustard-pork:
  title: "{pork} in mustard cream"
  picture: shallow-pan-of-food
  minutes: 20
  servings: 2
  ingredients:
    pork: 320 g pork loin | pork | veal
    cream: 120 ml @cream | 120 g sour cream
    mustard: 1 tbsp any mustard
    oil: 1 tbsp oil
  extras:
    gherkins: 30 g gherkins | capers
    beans: 200 g green beans | any broccoli
  steps:
    - Cut the {pork} into 1.5 cm slices and season. Fry in the {oil} over a medium-high heat for 3–4 minutes a side, until no pink remains. Keep warm.
    - "[Boil the {beans:prepared} for 4 minutes to serve alongside.]"
    - Loosen the pan with a splash of water, lower the heat and stir in the {cream}[, {gherkins:prepared}] and {mustard}. Warm for 2 minutes and pour over the meat.

steak-and-potatoes:
  title: Steak with sautéed {potatoes:plural}
  picture: cut-of-meat
  minutes: 30
  servings: 2
  ingredients:
    steak: 2 pcs steak
    potatoes: 450 g any potatoes
    oil: 3 tbsp oil
  extras:
    butter: 20 g garlic butter | butter
    salad: 60 g watercress | @salad
  steps:
    - Cut the {potatoes} into 2 cm cubes, boil for 6 minutes and drain. Fry in most of the {oil} over a medium-high heat for 12 minutes, until crisp.
    - Dry the {steak}, rub with the remaining oil and salt well. Sear in a very hot pan for about 3 minutes a side for medium, until browned on every side, edges included.
    - Rest for 5 minutes[ with the {butter} on top], then slice and serve with the potatoes[ and {salad}].

stroganoff:
  title: "{beef}[ and {mushrooms}] stroganoff"
  picture: shallow-pan-of-food
  minutes: 25
  servings: 2
  ingredients:
    beef: 280 g steak | beef | venison
    cream: 150 g sour cream | crème fraîche
    onion: 1 pcs any onion | 3 pcs shallots
    oil: 2 tbsp oil
  extras:
    mushrooms: 200 g @mushrooms
    mustard: 2 tsp any mustard
    side: 150 g tagliatelle | egg noodles | @white-rice
  steps:
    - Cut the {beef} into thin strips across the grain and season. Sear in half the {oil} over a high heat for 2 minutes, until browned on every side. Lift out.
    - Fry the {onion:prepared}[ and {mushrooms:prepared}] in the remaining oil over a medium heat for 9 minutes.[ Meanwhile, boil the {side} for the time on the pack.]
    - Stir in the {cream}[, the {mustard}] and a splash of water. Return the meat with its juices and warm for 2 minutes without boiling.

beef-stew:
  title: Slow {beef} and {vegetable} stew
  picture: pot-of-food
  minutes: 130
  servings: 3
  ingredients:
    beef: 500 g stewing beef | beef | lamb | venison | goat
    vegetable: 450 g any carrots | any potatoes | parsnips | swede | turnips | celeriac
    onion: 1 pcs any onion | leeks
    liquid: 600 ml water | beef stock | @stock
    oil: 2 tbsp oil
  extras:
    puree: 1 tbsp tomato purée
    wine: 150 ml red wine | beer
    herbs: 1 tsp @woody-herbs
  steps:
    - Cut the {beef} into chunks, season and brown well in the {oil} over a high heat, in batches. Add the {onion:prepared} and cook for 5 minutes.
    - "[Pour in the {wine} and boil for 2 minutes. ]Add the[ {puree},][ {herbs},] {liquid} and salt. Cover and simmer very gently for 75 minutes."
    - Add the {vegetable} in large pieces and cook for 35 minutes more, until the meat falls apart. Crush a few pieces to thicken the gravy.

lamb-chops:
  title: Lamb chops with crushed {vegetable:plural}
  picture: meat-on-bone
  minutes: 20
  servings: 2
  ingredients:
    chops: 4 pcs lamb chops
    vegetable: 300 g frozen peas | peas | broad beans | 400 g white beans
    oil: 2 tbsp olive oil
  extras:
    mint: 1 tbsp mint | mint sauce
    lemon: 0.5 pcs lemons
  steps:
    - Season the {chops} and stand them on their fat in a hot pan for 3 minutes. Fry for 3–4 minutes a side, until browned on every side, then rest for 5 minutes.
    - Simmer the {vegetable:prepared} in water for 4 minutes and drain.
    - Crush with the {oil}[, the {mint:prepared}][, the juice of the {lemon}] and salt. Serve the chops on top with their juices.

gammon-and-pineapple:
  title: Gammon with caramelised pineapple
  picture: cut-of-meat
  minutes: 15
  servings: 2
  ingredients:
    gammon: 350 g gammon
    pineapple: 200 g tinned pineapple | pineapple
    oil: 1 tbsp oil
  extras:
    honey: 2 tsp @honey
    eggs: 2 pcs eggs
  steps:
    - Snip the fat of the {gammon}, in steaks 1 cm thick, so that they lie flat. Fry in the {oil} over a medium-high heat for 4–5 minutes a side, until firm and piping hot in the middle.
    - Lift out and fry the {pineapple:prepared}[ with the {honey}] for 3 minutes, until browned. Spoon over the meat and add pepper.
    - "[Fry the {eggs} in the same pan until the whites are firm.]"

oven-ribs:
  title: Oven-baked {ribs:plural}
  picture: meat-on-bone
  minutes: 170
  servings: 2
  ingredients:
    ribs: 800 g pork ribs | beef ribs
    sauce: 8 tbsp barbecue sauce | hoisin sauce
  extras:
    spice: 2 tsp paprika | Cajun seasoning
  steps:
    - Heat the oven to 160°C (325°F). Rub the {ribs} with[ the {spice},] salt and pepper and wrap tightly in foil.
    - Bake on a tray for 2½ hours, or until the meat falls apart when pulled from the bone.
    - Unwrap, brush with the {sauce} and grill for 5–8 minutes, until bubbling and charred at the edges.

cheesesteak:
  title: Cheesesteak[ with {vegetable:plural}]
  picture: sandwich
  minutes: 20
  servings: 2
  ingredients:
    beef: 250 g steak | beef
    cheese: 80 g provolone | any cheese
    bread: 2 pcs bread rolls | hot dog buns | 0.5 pcs baguette | 4 slices @bread
    oil: 1 tbsp oil
  extras:
    vegetable: 150 g any onion | any bell peppers | @mushrooms
  steps:
    - Shave the {beef} across the grain as thinly as you can. Lightly toast the {bread:prepared}.
    - Heat the {oil} in a large pan over a high heat[ and fry the {vegetable:prepared} for 5 minutes]. Add the meat, season and toss for 3 minutes, until browned on every side.
    - Push into one heap per person and top with the {cheese:prepared}. Cover for 1 minute to melt, then scoop into sandwiches.

bifana:
  title: Portuguese garlic pork sandwich
  picture: sandwich
  minutes: 15
  servings: 2
  ingredients:
    pork: 250 g pork loin | pork
    bread: 2 pcs bread rolls | burger buns | 4 slices @bread
    garlic: 3 cloves garlic
    liquid: 80 ml water | white wine | beer
    oil: 1 tbsp oil
  extras:
    paprika: 1 tsp paprika
    mustard: 2 tsp any mustard
  steps:
    - Slice the {pork} thinly and beat flat. Season with salt[, the {paprika}] and plenty of pepper.
    - Fry in the {oil} over a high heat for 2 minutes a side. Add the {garlic:prepared} and {liquid} and bubble for 3 minutes, until no pink remains.
    - Dip the {bread:prepared} briefly in the pan juices and fill with the meat[ and the {mustard}].

carbonnade:
  title: "{beef} braised in {liquid}"
  picture: pot-of-food
  minutes: 140
  servings: 3
  ingredients:
    beef: 500 g stewing beef | beef joint | beef
    onions: 2 pcs any onion
    liquid: 330 ml beer | cider | red wine
    oil: 2 tbsp oil
  extras:
    mustard: 1 tbsp any mustard
    bread: 1 slices @bread
  steps:
    - Cut the {beef} into thick slices, season and brown in the {oil} over a high heat. Lift out, then slice the {onions} and fry for 10 minutes.
    - Return the meat and add the {liquid}, with water to barely cover.[ Crumble in the {bread} to thicken the sauce.]
    - Cover and cook over the lowest heat for 2 hours, stirring now and then, until the meat falls apart.[ Stir in the {mustard}.]

duck-with-orange:
  title: Duck breast with {fruit:plural}
  picture: poultry-leg
  minutes: 25
  servings: 2
  ingredients:
    duck: 350 g duck
    fruit: 200 g oranges | mandarins | plums | cherries | blackberries | cranberries
    sweetener: 1 tbsp @honey | any sugar
  extras:
    vinegar: 2 tsp any vinegar
  steps:
    - Score the skin of the {duck} breasts, salt well and lay skin down in a cold pan. Cook over a medium heat for 12 minutes, until the skin is crisp.
    - Turn and cook for 6–8 minutes more, until no pink remains inside. Rest on a board.
    - Pour off the fat. Simmer the {fruit:prepared} in the pan with the {sweetener}[ and {vinegar}] for 3–5 minutes, until soft. Spoon over the sliced meat.

liver-and-onions:
  title: Liver[, {bacon}] and onions
  picture: cut-of-meat
  minutes: 25
  servings: 2
  ingredients:
    liver: 300 g liver
    onions: 2 pcs any onion
    flour: 1 tbsp @flour
    liquid: 150 ml water | beef stock | @stock
    oil: 2 tbsp oil
  extras:
    bacon: 2 slices bacon
  steps:
    - Slice the {onions} and fry in half the {oil}[ with the {bacon:prepared}] over a medium heat for 12 minutes, until brown. Lift out.
    - Cut the {liver} into 1 cm slices, season and dust with the {flour}. Fry in the remaining oil over a high heat for 2 minutes a side.
    - Return the onions, add the {liquid} and simmer for 3 minutes, until no pink remains inside the liver.

steak-with-vegetables:
  title: Seared steak with pan-fried {vegetable:plural}
  picture: cut-of-meat
  minutes: 15
  servings: 2
  ingredients:
    steak: 2 pcs steak
    vegetable: 250 g @mushrooms | any onion | any tomatoes | any bell peppers | courgettes | asparagus
    oil: 1 tbsp oil
  extras:
    butter: 20 g butter | garlic butter
    mustard: 2 tsp any mustard | horseradish
  steps:
    - Heat a heavy pan until it almost smokes. Coat the {steak} with the {oil}, salt and plenty of pepper.
    - Cook for 2–4 minutes a side, then hold the edges against the pan until browned on every side. Rest on a warm plate.
    - Fry the {vegetable:prepared} in the juices[ and the {butter}] over a medium heat for 5 minutes. Serve beside the meat[, with the {mustard}].

pork-chop-traybake:
  title: Oven pork chops with {vegetable:plural}
  picture: cut-of-meat
  minutes: 40
  servings: 2
  ingredients:
    chops: 2 pcs pork chops
    vegetable: 450 g any potatoes | sweet potatoes | any carrots | parsnips | any squash | Brussels sprouts
    oil: 2 tbsp oil
  extras:
    glaze: 1 tbsp any mustard | honey | barbecue sauce
  steps:
    - Heat the oven to 220°C (425°F). Cut the {vegetable} into 2 cm pieces, toss with most of the {oil}, season and roast for 15 minutes.
    - Rub the {chops} with the remaining oil, salt and pepper[, and spread with the {glaze}]. Clear a space for them on the tray.
    - Roast for 18–20 minutes more, turning the meat once, until no pink remains next to the bone.
