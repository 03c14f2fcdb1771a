import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useServices } from '../../services/ServicesContext';
import Icon from '../../ui/components/Icon';
import Label from '../../ui/components/Label';
import { Card, Grow, Row } from '../../ui/components/layout';
import { floating, space } from '../../ui/theme';
import CarButton from './CarButton';

/** @param {{notice: import('../words').Notice}} props */
export default function NoticeCard({ notice: { icon, title, text, remarks, actions } }) {
  const { dashboard } = useServices();
  return (
    <Frame $gap={space.edge} style={floating}>
      <ScrollView contentContainerStyle={{ gap: space.gap }} tabIndex={0}>
        <Row $gap={space.edge}>
          <Icon name={icon} tone="accent" />
          <Grow>
            <Label variant="section" role="heading" numberOfLines={2}>
              {title}
            </Label>
            <Label aria-live="polite">{text}</Label>
          </Grow>
        </Row>
        {remarks.map((remark, index) => (
          <Row key={index} $gap={space.edge}>
            <Icon name={remark.icon} tone="muted" color={remark.color} />
            <Label variant="secondary">{remark.text}</Label>
          </Row>
        ))}
      </ScrollView>
      <Answers>
        {actions.map(({ id, label }) => (
          <Answer
            key={id}
            kind={id === 'cancel' ? 'secondary' : 'primary'}
            label={label}
            onPress={dashboard.actions[id]}
          />
        ))}
      </Answers>
    </Frame>
  );
}

const Frame = styled(Card)`
  flex-shrink: 1;
  padding: ${space.edge}px;
`;

const Answers = styled(Row)`
  flex-direction: row-reverse;
`;

const Answer = styled(CarButton)`
  flex: 1;
`;
