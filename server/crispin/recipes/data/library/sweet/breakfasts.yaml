french-toast:
  title: French toast[ with {fruit:plural}]
  picture: bread
  minutes: 15
  servings: 2
  ingredients:
    bread: 4 slices @bread | brioche | panettone | fruit loaf
    eggs: 2 pcs eggs | 100 ml liquid egg
    milk: 100 ml @milk
    fat: 1 tbsp oil | 20 g @butter
  extras:
    spice: 0.5 tsp cinnamon | vanilla extract
    fruit: 150 g @soft-fruit
    syrup: 2 tbsp @honey | jam
  steps:
    - Beat the {eggs} with the {milk}[, the {spice}] and a pinch of salt. Soak the {bread} for 20 seconds a side.
    - Fry in the {fat} over a medium heat for 3 minutes a side, until golden and set in the middle.
    - Serve hot[ with the {fruit:prepared}].[ Spoon over the {syrup}.]

crepes:
  title: Thin pancakes[ with {topping}]
  picture: pancakes
  minutes: 25
  servings: 2
  ingredients:
    milk: 300 ml @milk
    flour: 110 g @flour
    eggs: 2 pcs eggs
    fat: 1 tbsp oil | 15 g @butter
  extras:
    topping: 3 tbsp jam | chocolate spread | @honey | lemon curd | sugar
  steps:
    - Whisk the {flour}, {eggs} and a little of the {milk} to a smooth paste, then whisk in the rest with a pinch of salt.
    - Wipe a frying pan with some of the {fat} and set over a medium-high heat. Swirl in just enough batter to coat it.
    - Cook for 1 minute, until lacy and set, then flip for 30 seconds. Repeat with the remaining batter.[ Roll up with the {topping}.]

fluffy-pancakes:
  title: Fluffy {dairy} pancakes[ with {berries:plural}]
  picture: pancakes
  minutes: 20
  servings: 2
  ingredients:
    dairy: 220 ml buttermilk | kefir | 220 g yoghurt
    flour: 140 g @flour
    egg: 1 pcs eggs
    raising: 2 tsp baking powder | 0.5 tsp bicarbonate of soda
    oil: 1 tbsp oil
  extras:
    berries: 100 g blueberries | raspberries | frozen berries | chocolate chips
    syrup: 2 tbsp maple syrup | @honey
  steps:
    - Mix the {flour} and {raising} with a pinch of salt. Stir in the {dairy} and {egg}, leaving a few lumps.
    - Heat a little of the {oil} over a medium heat and drop in large spoonfuls.[ Dot with the {berries}.]
    - Cook for 2–3 minutes, until bubbles burst on top, then flip and cook for 2 more, until set inside.[ Serve with the {syrup}.]

banana-pancakes:
  title: Flourless banana pancakes
  picture: pancakes
  minutes: 12
  servings: 1
  ingredients:
    banana: 1 pcs bananas
    eggs: 2 pcs eggs
    oil: 2 tsp oil
  extras:
    oats: 20 g oats
    yoghurt: 60 g @yoghurt
  steps:
    - Mash the {banana} until smooth and beat in the {eggs}[ and {oats}].
    - Heat the {oil} in a non-stick pan over a medium-low heat. Add small spoonfuls, as large ones break.
    - Cook for 2 minutes, flip gently and cook for 1 more, until set.[ Serve with the {yoghurt}.]

porridge:
  title: Porridge[ with {fruit:plural}]
  picture: bowl-with-spoon
  minutes: 8
  servings: 1
  ingredients:
    milk: 300 ml @milk
    oats: 50 g oats
  extras:
    fruit: 100 g @soft-fruit | any apples | 30 g raisins | dates
    sweetener: 2 tsp @honey | any sugar | jam
  steps:
    - Bring the {oats} and {milk} to a simmer with a pinch of salt.
    - Stir over a low heat for 5 minutes, until creamy, then stand for 1 minute.
    - Pour into a bowl[ and top with the {fruit:prepared}].[ Sweeten with the {sweetener}.]

bircher-muesli:
  title: "{fruit} Bircher muesli"
  picture: bowl-with-spoon
  minutes: 20
  servings: 1
  ingredients:
    oats: 50 g oats | muesli
    fruit: 1 pcs any apples | pears
    yoghurt: 100 g @yoghurt | flavoured yoghurt
    liquid: 60 ml water | apple juice | @milk
  extras:
    nuts: 15 g any nuts | seeds | chia seeds
  steps:
    - Coarsely grate the {fruit}, skin and all, and stir with the {oats}, {yoghurt} and {liquid}.
    - Chill for at least 15 minutes, or overnight.
    - Stir again before eating[ and top with the {nuts:prepared}].

yoghurt-bowl:
  title: "{fruit} and {yoghurt} pots[ with {crunch:plural}]"
  picture: bowl-with-spoon
  minutes: 5
  servings: 2
  ingredients:
    yoghurt: 300 g @yoghurt | flavoured yoghurt | fromage frais | quark | cottage cheese
    fruit: 220 g @soft-fruit | tinned peaches
  extras:
    sweetener: 1 tbsp @honey | jam
    crunch: 50 g granola | muesli | any nuts | cereal | graham crackers
  steps:
    - Crush half the {fruit:prepared} with a fork[ and stir in the {sweetener}].
    - Ripple through the {yoghurt} and spoon into glasses.
    - Top with the remaining fruit[ and the {crunch:prepared}].

peanut-butter-toast:
  title: "{spread} and {fruit} toast"
  picture: bread
  minutes: 5
  servings: 1
  ingredients:
    bread: 2 slices @bread | 1 pcs bagels | 2 pcs crumpets
    spread: 2 tbsp peanut butter | almond butter | cashew butter | ricotta | cream cheese
    fruit: 100 g bananas | any apples | strawberries | pears | figs
  extras:
    honey: 1 tsp @honey
    cinnamon: 0.25 tsp cinnamon
  steps:
    - Toast the {bread} and cover with the {spread} while hot.
    - Overlap the {fruit:prepared} on top and add a tiny pinch of salt.
    - "[Drizzle with the {honey}. ][Dust with the {cinnamon}.]"

caramel-banana-toast:
  title: Caramelised banana toast
  picture: banana
  minutes: 8
  servings: 1
  ingredients:
    banana: 1 pcs bananas
    bread: 2 slices @bread | brioche
    sugar: 1 tbsp any sugar | @honey
  extras:
    butter: 10 g @butter
  steps:
    - Heat the grill to high and toast the {bread} on one side.[ Turn and spread with the {butter}.]
    - Slice the {banana} and cover the untoasted side right to the edges. Top evenly with the {sugar}.
    - Grill for 2–3 minutes, until bubbling and amber. Cool for a minute, as the topping is very hot.

chia-pudding:
  title: Chia pudding with {fruit:plural}
  picture: custard
  minutes: 30
  servings: 2
  ingredients:
    milk: 300 ml @milk | coconut milk
    chia: 50 g chia seeds
    fruit: 150 g @soft-fruit | kiwi fruit
  extras:
    sweetener: 1 tbsp maple syrup | @honey
  steps:
    - Whisk the {chia} into the {milk}[ with the {sweetener}]. Whisk again after 5 minutes to break up the clumps.
    - Chill for at least 25 minutes, until thick.
    - Top with the {fruit:prepared} just before serving.
