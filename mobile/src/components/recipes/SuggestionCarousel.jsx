import clamp from "lodash/clamp";
import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { LoadingPlaceholder, PlaceholderBlock } from "@/components/states/LoadingPlaceholder";
import { Card } from "@/components/themed/Card";
import { SectionTitle } from "@/components/themed/SectionTitle";
import { Text } from "@/components/themed/Text";
import { translate } from "@/constants/i18n";
import { useButlerLine } from "@/hooks/useButler";

import { CARD_ART_HEIGHT } from "./RecipeArt";
import { RecipeCard } from "./RecipeCard";

const SCREEN_MARGIN = 16;
const CARD_GAP = 10;
const NEXT_CARD_VISIBLE_WIDTH = 40;
const MAX_CARD_WIDTH = 300;

export function SuggestionCarousel({ recipes, usableIngredients }) {
  const cardWidth = useCardWidth(recipes.length);
  const [cardIndex, setCardIndex] = useState(0);

  function handleScroll({ nativeEvent }) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / (cardWidth + CARD_GAP));
    setCardIndex(clamp(nearestIndex, 0, recipes.length - 1));
  }

  return (
    <>
      <SectionTitle
        title={useButlerLine("recipes.suggestionsTitle")}
        trailing={
          recipes.length > 1 && (
            <Text variant="bodySmall" color="onSurfaceVariant">
              {translate("recipes.position", { position: cardIndex + 1, total: recipes.length })}
            </Text>
          )
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + CARD_GAP}
        decelerationRate="fast"
        scrollEventThrottle={50}
        onScroll={handleScroll}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {recipes.map((recipe) => (
          <RecipeCard
            key={recipe.id}
            recipe={recipe}
            usableIngredients={usableIngredients}
            width={cardWidth}
          />
        ))}
      </ScrollView>
    </>
  );
}

export function CarouselPlaceholder() {
  return (
    <>
      <SectionTitle title={useButlerLine("recipes.suggestionsTitle")} />
      <LoadingPlaceholder style={[styles.carousel, styles.cards, styles.placeholder]}>
        <CardPlaceholder />
        <CardPlaceholder />
      </LoadingPlaceholder>
    </>
  );
}

function CardPlaceholder() {
  return (
    <Card style={[styles.placeholderCard, { width: useCardWidth(2) }]}>
      <PlaceholderBlock width="100%" height={CARD_ART_HEIGHT} borderRadius={0} />
      <View style={styles.placeholderLines}>
        <PlaceholderBlock width="82%" height={18} />
        <PlaceholderBlock width="48%" />
        <PlaceholderBlock width="74%" />
        <PlaceholderBlock width="55%" />
      </View>
    </Card>
  );
}

function useCardWidth(cardCount) {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  return cardCount === 1
    ? contentWidth
    : Math.min(MAX_CARD_WIDTH, contentWidth + SCREEN_MARGIN - CARD_GAP - NEXT_CARD_VISIBLE_WIDTH);
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  cards: { flexDirection: "row", gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
  placeholder: { overflow: "hidden" },
  placeholderCard: { padding: 0 },
  placeholderLines: { gap: 13, padding: 16 },
});
