leftover-egg-rice:
  title: Golden egg and leftover rice[ with {vegetable:plural}]
  picture: cooked-rice
  minutes: 10
  servings: 2
  ingredients:
    rice: 350 g cooked rice
    eggs: 3 pcs eggs | 150 ml liquid egg
    oil: 2 tbsp oil
  extras:
    vegetable: 120 g @peas | frozen vegetables | @sweetcorn | 3 pcs spring onions
    soy: 1 tbsp soy sauce | oyster sauce
  steps:
    - The {rice} must have been chilled soon after cooking, no more than a day ago, and not reheated since. Stir it with the beaten {eggs} until every grain is coated.
    - Get the {oil} very hot in a wide pan[ and fry the {vegetable:prepared} for 2 minutes].
    - Tip in the rice and keep it moving for 5–6 minutes, until the grains separate and are piping hot. Season with[ the {soy},] salt and pepper.

pasta-frittata:
  title: Crusty leftover pasta frittata
  picture: spaghetti
  minutes: 15
  servings: 2
  ingredients:
    pasta: 250 g cooked pasta
    eggs: 3 pcs eggs | 150 ml liquid egg
    oil: 2 tbsp oil
  extras:
    cheese: 40 g @finishing-cheese | mozzarella
    meat: 50 g ham | salami
  steps:
    - Beat the {eggs} with[ the {cheese:prepared},] salt and pepper. Pull the cold {pasta} apart and mix it in[ with the {meat:prepared}].
    - Press into the hot {oil} in a small frying pan and leave over a medium heat for 6 minutes to form a crust.
    - Invert onto a plate, slide back and give the other side 5 minutes, until set and piping hot in the centre.

fried-leftover-pasta:
  title: Pan-fried leftover pasta with {vegetable:plural}
  picture: spaghetti
  minutes: 12
  servings: 2
  ingredients:
    pasta: 350 g cooked pasta
    vegetable: 200 g any tomatoes | @mushrooms | courgettes | any bell peppers | @peas | any onion
    oil: 3 tbsp olive oil
  extras:
    garlic: 2 cloves garlic
    cheese: 30 g @finishing-cheese
  steps:
    - Fry the {vegetable:prepared} in half the {oil} over a medium-high heat for 5 minutes.[ Add the {garlic:prepared} for the last minute.] Tip onto a plate.
    - Spread the {pasta} in the remaining oil and leave for 3 minutes to crisp, then toss for 2 more, until piping hot.
    - Return the vegetables, season well and serve[ with the {cheese:prepared}].

farmers-breakfast:
  title: Fried leftover potatoes with eggs[ and {meat}]
  picture: shallow-pan-of-food
  minutes: 15
  servings: 2
  ingredients:
    potatoes: 350 g cooked potatoes
    eggs: 3 pcs eggs | 150 ml liquid egg
    fat: 2 tbsp oil | 25 g @butter
  extras:
    meat: 80 g ham | bacon | smoked sausage
    onion: 1 pcs any onion | 3 pcs spring onions
  steps:
    - Slice the cold {potatoes} thickly. Brown in the {fat}[ with the {meat:prepared}] over a medium-high heat for 8 minutes, turning once or twice.[ Add the {onion:prepared} halfway.]
    - When they are piping hot, lower the heat and pour over the seasoned, beaten {eggs}.
    - Turn everything over gently for 2 minutes, until the egg has set around the slices.

leftover-potato-cake:
  title: Crushed leftover potatoes with {greens:plural}
  picture: potato
  minutes: 20
  servings: 2
  ingredients:
    potatoes: 350 g cooked potatoes
    greens: 200 g cabbage | Brussels sprouts | @greens | leeks | any onion
    fat: 3 tbsp oil | 35 g @butter
  extras:
    meat: 120 g cooked turkey | cooked chicken | ham | corned beef
    cheese: 50 g any cheese | blue cheese
  steps:
    - Slice the {greens} finely and soften in half the {fat} over a medium heat for 7 minutes.
    - Add the {potatoes}[, the {meat:prepared}] and the remaining {fat}. Crush roughly with a fork and season.
    - Fry for 10 minutes, scraping up the crust now and then, until piping hot all through.[ Let the {cheese:prepared} melt on top.]

hot-roast-sandwich:
  title: Hot leftover {meat} sandwich[ with {relish}]
  picture: sandwich
  minutes: 10
  servings: 2
  ingredients:
    meat: 200 g cooked turkey | cooked chicken | pulled pork
    bread: 4 slices @bread | 2 pcs @buns | 0.5 pcs baguette
    liquid: 60 ml water | gravy | @stock
  extras:
    relish: 2 tbsp cranberry sauce | chutney | barbecue sauce | apple sauce | mayonnaise
    leaves: 30 g @salad | 80 g coleslaw
  steps:
    - Put the {meat:prepared} in a small pan with the {liquid}. Cover and heat over a medium heat for 5 minutes, until moist and piping hot. Season.
    - Toast the {bread:prepared} on one side only[ and spread the soft side with the {relish}].
    - Heap in the meat[ and {leaves}], and eat straight away. Do not reheat it again.

boiled-egg-toast:
  title: Boiled egg open sandwich[ with {topping:plural}]
  picture: egg
  minutes: 5
  servings: 1
  ingredients:
    eggs: 2 pcs boiled eggs
    bread: 2 slices @bread | 1 pcs bagels
    spread: 1.5 tbsp mayonnaise | cream cheese | hummus | 10 g @butter
  extras:
    topping: 50 g any tomatoes | cucumber | radishes | gherkins | 20 g @salad | cress
  steps:
    - Cover the {bread:prepared} with the {spread}[ and then the {topping:prepared}].
    - Shell and slice the {eggs}, overlap them on top and season well.
